import { routes } from '@founder-video/contract';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

export const routeNames = Object.keys(routes);
export const readRoutes = routeNames.filter((name) => routes[name].method === 'get');
export const writeRoutes = routeNames.filter((name) => routes[name].method !== 'get');

function sampleOf(name, schema, fields) {
  if (schema.enum) return schema.enum.includes(fields[name]) ? fields[name] : schema.enum[0];
  if (name in fields) return fields[name];
  if (/email$/i.test(name)) return `${randomUUID()}@example.test`;
  if (schema.format === 'uuid') return randomUUID();
  if (schema.type === 'object') {
    // Where every field is optional, at least one is usually needed.
    const wanted = schema.required ?? Object.keys(schema.properties).filter((key) => key in fields);
    return Object.fromEntries(
      wanted.map((key) => [key, sampleOf(key, schema.properties[key], fields)]),
    );
  }
  return { string: 'Some text', integer: 1, number: 1, boolean: true, array: [] }[schema.type];
}

function fileForm(field) {
  const form = new FormData();
  const bytes = field === 'part' ? 'x' : 'WEBVTT\n\n00:00.000 --> 00:01.000\nHello';
  form.append(field, new Blob([bytes]), field);
  return form;
}

/**
 * Valid input for a route, aimed at the things in a world. It is read off the contract, so a new
 * route is covered as it is, or fails here and says what the world lacks.
 */
export function sampleInput(name, { ids, fields }) {
  const { path, params, body, fileField } = routes[name];
  const named = [...path.matchAll(/([\w-]+)\/:(\w+)/g)];
  const input = {
    params: Object.fromEntries(named.map(([, kind, key]) => [key, key === 'n' ? 0 : ids[kind]])),
    body: body && sampleOf('', z.toJSONSchema(body, { io: 'input' }), fields),
    form: fileField && fileForm(fileField),
  };
  const fault = params?.safeParse(input.params).error ?? body?.safeParse(input.body).error;
  if (fault) throw new Error(`Give buildWorld what ${name} needs:\n${z.prettifyError(fault)}`);
  return input;
}
