import type { NotificationKind, Push } from '@founder-video/contract';
import { rooms, type Realtime } from '../socket/realtime';

export type PushPayload = Omit<Push, 'kind'>;

export interface PushSender {
  register(token: string): Promise<void>;
  send(userId: string, kind: NotificationKind, payload: PushPayload): Promise<void>;
}

/** Delivers nothing: it keeps lists that tests read. */
export class LocalPushSender implements PushSender {
  readonly tokens: string[] = [];
  readonly sent: { userId: string; kind: NotificationKind; payload: PushPayload }[] = [];

  async register(token: string): Promise<void> {
    this.tokens.push(token);
  }

  async send(userId: string, kind: NotificationKind, payload: PushPayload): Promise<void> {
    this.sent.push({ userId, kind, payload });
  }
}

/** Reaches a phone while the app is open, over our own socket. */
export class SocketPushSender implements PushSender {
  private readonly waiting = new Map<string, string[]>();

  constructor(private readonly realtime: Realtime) {}

  /** A socket is found by its account, so this form has no use for a token. */
  async register(): Promise<void> {}

  /** Equal pushes sent in one tick leave as one broadcast, which keeps a fan-out cheap. */
  async send(userId: string, kind: NotificationKind, payload: PushPayload): Promise<void> {
    const key = `${kind}:${payload.subjectId}`;
    const recipients = this.waiting.get(key);
    if (recipients) return void recipients.push(rooms.user(userId));

    const firstRecipients = [rooms.user(userId)];
    this.waiting.set(key, firstRecipients);
    queueMicrotask(() => {
      this.waiting.delete(key);
      this.realtime.emit(firstRecipients, 'push', { kind, ...payload });
    });
  }
}
