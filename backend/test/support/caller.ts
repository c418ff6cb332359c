import { errorSchema, pathOf, routes, statusOf } from '@founder-video/contract';
import { expect } from 'bun:test';

/** Calls the contract's routes by name, and holds every answer to the contract. */
export function callerFor(url, token?) {
  /** Answers `{ status, body, headers, text }`, whatever the status. */
  async function attempt(name, { params, query, body, form, headers } = {}) {
    const route = routes[name];
    const search = new URLSearchParams(
      Object.entries(query ?? {}).flatMap(([key, value]) =>
        [value ?? []].flat().map((one) => [key, one]),
      ),
    );
    const response = await fetch(`${url}/api${pathOf(route, params)}?${search}`, {
      method: route.method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: form ?? JSON.stringify(body),
    });
    const text = await response.text();
    const answer = text ? JSON.parse(text) : undefined;
    // Parsing drops unlisted fields, so equality shows that there were none.
    const schema = response.ok ? route.response : errorSchema;
    expect(answer).toEqual(schema?.parse(answer));
    return { status: response.status, body: answer, headers: response.headers, text };
  }

  /** Answers the body, and fails the test on a refusal. */
  async function call(name, input?) {
    const { status, body, text } = await attempt(name, input);
    if (status !== statusOf(routes[name])) throw new Error(`${name} answered ${status}: ${text}`);
    return body;
  }

  /** The items of every page of a list. */
  async function all(name, input = {}) {
    const items = [];
    let cursor;
    do {
      const page = await call(name, { ...input, query: { ...input.query, cursor } });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  return { attempt, call, all };
}
