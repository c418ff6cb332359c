import { WORDING } from '@founder-video/contract';
import type { RequestHandler } from 'express';
import { createHash } from 'node:crypto';
import { z } from 'zod';

const faultSchema = z.object({
  /**
   * A status to answer with; `timeout` never answers; `delay` answers late; `drop-connection`
   * cuts the request off unread; `drop-answer` carries it out and then cuts it off.
   */
  fault: z.union([
    z.int().min(400),
    z.enum(['timeout', 'delay', 'drop-connection', 'drop-answer']),
  ]),
  /** A regular expression over `METHOD /path`. */
  match: z.string().default(' /api/'),
  times: z.int().default(Number.MAX_SAFE_INTEGER),
  probability: z.number().default(1),
  seed: z.number().default(1),
  delayMs: z.number().default(3000),
});
export type Fault = z.input<typeof faultSchema>;

type ArmedFault = z.output<typeof faultSchema> & { draws: number };

const ERRORS: Record<number, { code: string; message: string }> = {
  401: { code: 'signed_out', message: 'You are signed out. Sign in to continue.' },
  403: { code: 'forbidden', message: WORDING.cannotMessage },
};
const OTHER_ERROR = {
  code: 'server_error',
  message: 'Something went wrong on our side. Try again.',
};

const draw = (fault: ArmedFault): number =>
  createHash('sha256').update(`${fault.seed}:${fault.draws++}`).digest().readUInt32BE() / 2 ** 32;

export class Faults {
  private armed: ArmedFault[] = [];

  add(fault: Fault): void {
    this.armed.push({ ...faultSchema.parse(fault), draws: 0 });
  }

  clear(): void {
    this.armed = [];
  }

  readonly middleware: RequestHandler = (req, res, next) => {
    const hit = this.armed.find(
      (fault) =>
        fault.times > 0 &&
        new RegExp(fault.match).test(`${req.method} ${req.path}`) &&
        draw(fault) < fault.probability,
    );
    if (!hit) return next();
    hit.times--;
    switch (hit.fault) {
      case 'timeout':
        return;
      case 'delay':
        return void setTimeout(next, hit.delayMs);
      case 'drop-connection':
        return void req.socket.destroy();
      case 'drop-answer':
        res.write = () => true;
        res.end = () => (req.socket.destroy(), res);
        return next();
      default:
        res.status(hit.fault).json(ERRORS[hit.fault] ?? OTHER_ERROR);
    }
  };
}
