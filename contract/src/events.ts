import type { z } from 'zod';
import { commentEvents } from './comment';
import { conversationEvents } from './conversation';
import { moderationEvents } from './moderation';
import { notificationEvents } from './notification';
import { reviewEvents } from './review';
import { updateEvents } from './update';

export const serverEvents = {
  ...conversationEvents,
  ...updateEvents,
  ...commentEvents,
  ...notificationEvents,
  ...moderationEvents,
  ...reviewEvents,
};

export type ServerEventName = keyof typeof serverEvents;
export type ServerEvent<N extends ServerEventName> = z.output<(typeof serverEvents)[N]>;
