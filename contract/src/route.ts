import { z } from 'zod';

export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Relative to `/api`, with `:name` parameters. */
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The name of the file field, for a route that takes multipart form data instead of JSON. */
  fileField?: string;
  /** A route without a response answers 204. */
  response?: z.ZodType;
  status?: 201 | 202;
}

export type RouteTable = Record<string, Route>;

export const errorSchema = z.object({
  code: z.string(),
  /** Fit to show. */
  message: z.string(),
  /** Messages by field path, when the input was invalid. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

export const statusOf = (route: Route): number => route.status ?? (route.response ? 200 : 204);

export const pathOf = (route: Route, params: Record<string, unknown> = {}): string =>
  route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
