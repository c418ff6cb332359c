import {
  errorSchema,
  pathOf,
  routes,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '@founder-video/contract';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { endSession, useSession } from '@/store/session';
import { ApiError } from './apiError';
import { noteServerAnswered, noteServerSilent } from './network';
import { serverUrl } from './serverAddress';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface CallOptions extends Pick<AxiosRequestConfig, 'signal' | 'onUploadProgress'> {
  timeoutMs?: number;
  /** The body of a multipart route. */
  form?: FormData;
  /** Of a sign-in whose session has not started yet. */
  token?: string;
}

// We set no cookies, and looking for one holds a browser's request back until the screen is drawn.
const http = axios.create({ baseURL: `${serverUrl}/api`, withXSRFToken: false });

function toApiError({ response, code }: AxiosError): ApiError {
  if (!response) {
    return code === 'ECONNABORTED' || code === 'ETIMEDOUT'
      ? new ApiError(null, 'timeout', 'The server is taking too long. Please try again.')
      : new ApiError(null, 'unreachable', "Can't reach the server. Check your connection.");
  }
  // A proxy's own error page is not in our format.
  const body = errorSchema.safeParse(response.data).data;
  const message = body?.message ?? 'The server has a problem. Please try again.';
  return new ApiError(response.status, body?.code ?? 'server_error', message, body?.fields);
}

/** Calls a route of the contract as the signed-in user. It throws an `ApiError`. */
export async function api<N extends RouteName>(
  name: N,
  input?: RouteInput<N>,
  { timeoutMs = DEFAULT_TIMEOUT_MS, form, token: ownToken, ...options }: CallOptions = {},
): Promise<RouteOutput<N>> {
  const { params, query, body } = (input ?? {}) as Partial<
    Record<'params' | 'query' | 'body', Record<string, unknown>>
  >;
  const token = ownToken ?? useSession.getState().token;
  try {
    const response = await http.request<RouteOutput<N>>({
      method: routes[name].method,
      url: pathOf(routes[name], params),
      params: query,
      paramsSerializer: { indexes: null },
      data: form ?? body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(form && { 'Content-Type': 'multipart/form-data' }),
      },
      timeout: timeoutMs,
      ...options,
    });
    noteServerAnswered();
    return response.data;
  } catch (cause) {
    if (!axios.isAxiosError(cause) || cause.code === 'ERR_CANCELED') throw cause;
    const error = toApiError(cause);
    if (error.status === null || error.status >= 502) noteServerSilent();
    // Neither a wrong password nor a late 401 for an earlier sign-in ends the present one.
    const isTokenRefused = error.status === 401 && error.code !== 'wrong_credentials';
    if (isTokenRefused && token && token === useSession.getState().token) void endSession();
    throw error;
  }
}
