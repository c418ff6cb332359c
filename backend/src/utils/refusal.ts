export type RefusalKind =
  | 'invalid'
  | 'signed_out'
  | 'wrong_credentials'
  | 'forbidden'
  | 'suspended'
  | 'not_found'
  | 'conflict'
  | 'too_large'
  | 'rate_limited'
  | 'unavailable';

interface RefusalDetails {
  /** Messages by field path, for a form to show beside its fields. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** A request that the rules turn down. Its message is shown to the person who asked. */
export class Refusal extends Error {
  constructor(
    readonly kind: RefusalKind,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
  }
}

export const fieldRefusal = (kind: RefusalKind, field: string, message: string): Refusal =>
  new Refusal(kind, message, { fields: { [field]: message } });

/** Someone else's thing and a missing thing get the same answer. */
export function found<Row>(row: Row | undefined | null, subject: string): Row {
  if (!row) throw new Refusal('not_found', `This ${subject} is not available.`);
  return row;
}
