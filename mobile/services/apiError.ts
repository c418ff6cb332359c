/** A call that the server refused or never answered. Its message is fit to show. */
export class ApiError extends Error {
  /** The HTTP status, or null when no answer came. */
  readonly status: number | null;
  readonly code: string;
  /** Messages by field path, when the input was invalid. */
  readonly fields: Record<string, string>;

  constructor(status: number | null, code: string, message: string, fields = {}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  /** Whether the same call may succeed later, unlike a refusal. */
  get isTemporary(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export function isTemporary(error: unknown): boolean {
  return error instanceof ApiError && error.isTemporary;
}

/** Whether the server says that the thing no longer exists, or is no longer this person's to see. */
export function isGone(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** Whether an address leads nowhere: its subject is gone, or the link was never right. */
export function isDeadLink(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 400 || error.status === 404);
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Please try again.';
}
