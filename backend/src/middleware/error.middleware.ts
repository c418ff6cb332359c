import type { ErrorBody } from '@founder-video/contract';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { ZodError, type core } from 'zod';
import { isOutage } from '../db/database';
import type { Logger } from '../utils/log';
import { Refusal, type RefusalKind } from '../utils/refusal';

const STATUS: Record<RefusalKind, number> = {
  invalid: 400,
  signed_out: 401,
  wrong_credentials: 401,
  forbidden: 403,
  suspended: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  unavailable: 503,
};

/** The contract's own messages are whole sentences; zod's need the field named. */
const describe = ({ path, message }: core.$ZodIssue): string =>
  message.endsWith('.') ? message : `${path.join('.') || 'The request body'}: ${message}.`;

function invalidInput({ issues }: ZodError): Refusal {
  const fields: Record<string, string> = {};
  for (const issue of issues.slice(0, 50)) fields[issue.path.join('.')] ??= describe(issue);
  return new Refusal('invalid', describe(issues[0]!), { fields });
}

function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return invalidInput(error);

  // Express and its body parser mark the faults that are the client's.
  const { status, limit, type } = error as { status?: number; limit?: number; type?: string };
  if (status === 413 && limit) {
    return new Refusal('too_large', `A request can be at most ${limit / 1024} KB.`);
  }
  if (type === 'entity.parse.failed') return new Refusal('invalid', 'The body is not valid JSON.');
  if (status && status < 500) return new Refusal('invalid', 'The request could not be read.');

  const { code, cause } = error as { code?: string; cause?: { code?: string } };
  if (code === 'ENOSPC' || cause?.code === '53100') {
    return new Refusal('unavailable', 'The server has run out of storage. Try again later.');
  }
  if (isOutage(error))
    return new Refusal('unavailable', 'The server is unavailable. Try again shortly.');
}

export const unknownRoute: RequestHandler = () => {
  throw new Refusal('not_found', 'There is nothing at this address.');
};

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (err, req, res, _next) => {
    const refusal = asRefusal(err);
    if (!refusal || refusal.kind === 'unavailable') {
      log.error({ err, route: req.route?.path }, 'request failed');
    }
    if (res.headersSent) return void res.destroy();
    if (!refusal) {
      const message = 'Something went wrong on our side. Try again.';
      return void res.status(500).json({ code: 'server_error', message } satisfies ErrorBody);
    }
    const { fields, retryAfterSeconds } = refusal.details;
    if (retryAfterSeconds) res.set('Retry-After', String(retryAfterSeconds));
    const body: ErrorBody = { code: refusal.kind, message: refusal.message, fields };
    res.status(STATUS[refusal.kind]).json(body);
  };
