import { pino, type Logger } from 'pino';

export type { Logger };

interface ErrorTrace {
  type: string;
  code?: string;
  frames: string[];
  cause?: ErrorTrace;
}

/** What failed and where, without its message: those quote query parameters and addresses. */
export function traceOf(error: unknown): ErrorTrace {
  if (!(error instanceof Error)) return { type: typeof error, frames: [] };
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^\s+at ).+/gm) ?? [],
    cause: error.cause ? traceOf(error.cause) : undefined,
  };
}

export const createLogger = (level: string): Logger =>
  pino({ level, base: { pid: process.pid }, serializers: { err: traceOf } });
