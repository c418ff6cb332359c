import { routes } from '@founder-video/contract';
import { z } from 'zod';
import { endpoints } from '../../src/routes/api';

function* fieldsIn(part, path, described, isRequired) {
  const schema = described.anyOf?.[0] ?? described;
  if (path.length > 0) yield { part, path, schema, isRequired, isNullable: !!described.anyOf };
  if (schema.items) yield* fieldsIn(part, [...path, 0], schema.items, false);
  for (const [key, child] of Object.entries(schema.properties ?? {})) {
    yield* fieldsIn(part, [...path, key], child, schema.required?.includes(key));
  }
}

/** Every field that a route reads, however deep, as the contract describes it. */
export const fieldsOf = (name) =>
  ['params', 'query', 'body']
    .filter((part) => routes[name][part])
    .flatMap((part) => [
      ...fieldsIn(part, [], z.toJSONSchema(routes[name][part], { io: 'input' })),
    ]);

function replaced(holder, [key, ...rest], value) {
  if (key === undefined) return value;
  const inner = replaced(holder?.[key], rest, value);
  return key === 0 ? [inner] : { ...holder, [key]: inner };
}

export const withField = (input, { part, path }, value) => replaced(input, [part, ...path], value);

/** Someone whom the route admits, so that what is judged is the input. */
export function callerOf(name, world) {
  const { access } = endpoints.find((endpoint) => endpoint.name === name);
  return world[access === 'anyone' ? 'investor' : access.roles[0]];
}
