import {
  errorSchema,
  pathOf,
  routes,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '@founder-video/contract';

const STALL_MS = 30_000;

/** Its message is fit to show. `status` is null when no answer came. */
export class CallError extends Error {
  constructor(
    readonly status: number | null,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

interface CallOptions {
  form?: FormData;
  onProgress?: (fraction: number) => void;
}

/** Calls a route of the contract. `fetch` cannot report an upload's progress. */
export function call<N extends RouteName>(
  name: N,
  input: RouteInput<N>,
  { form, onProgress }: CallOptions = {},
): Promise<RouteOutput<N>> {
  const { params, body } = input as { params?: Record<string, unknown>; body?: unknown };
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    let stall: ReturnType<typeof setTimeout> | undefined;
    const watchForStall = () => {
      clearTimeout(stall);
      stall = setTimeout(() => request.abort(), STALL_MS);
    };
    request.open(routes[name].method, `/api${pathOf(routes[name], params)}`);
    request.responseType = 'json';
    if (body) request.setRequestHeader('Content-Type', 'application/json');
    request.upload.onprogress = ({ loaded, total }) => {
      watchForStall();
      onProgress?.(loaded / total);
    };
    request.onloadend = () => {
      clearTimeout(stall);
      const { status, response } = request;
      if (status === 0) {
        return reject(new CallError(null, "Can't reach the server. Check your connection."));
      }
      if (status < 300) return resolve(response);
      const refusal = errorSchema.safeParse(response).data;
      const message = refusal?.message ?? 'The server has a problem. Please try again.';
      reject(new CallError(status, message, refusal?.fields));
    };
    watchForStall();
    request.send(form ?? JSON.stringify(body));
  });
}
