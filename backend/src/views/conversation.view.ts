import {
  anonymousLabel,
  PLATFORM_TEAM,
  type Conversation,
  type Message,
  type ReadOnlyReason,
  type Role,
  type Thread,
} from '@founder-video/contract';
import type { MessageRow } from '../db/schema';
import { posterAddress } from './media.view';

export interface ThreadRow {
  id: string | null;
  kind: Conversation['kind'] | null;
  startupId: string;
  startupName: string;
  pitchMediaId: string | null;
  investorCountry: string | null;
  revealedName: string | null;
  unreadCount: number;
  lastMessage: Conversation['lastMessage'];
  readOnly: ReadOnlyReason | null;
  blockId: string | null;
}

export function threadView<Row extends ThreadRow>(row: Row, role: Role): Thread & Pick<Row, 'id'> {
  const { investorCountry, revealedName, lastMessage, pitchMediaId } = row;
  const investorLabel = investorCountry && (revealedName ?? anonymousLabel(investorCountry));
  const isFounder = role === 'founder';
  return {
    id: row.id,
    kind: row.kind ?? 'investor_founder',
    startupId: row.startupId,
    title: isFounder ? (investorLabel ?? PLATFORM_TEAM) : row.startupName,
    posterUrl: pitchMediaId && !isFounder ? posterAddress(pitchMediaId) : null,
    nameRevealed: revealedName !== null,
    investorLabel,
    unreadCount: row.unreadCount,
    lastMessage: lastMessage && {
      text: lastMessage.text,
      mine: lastMessage.mine,
      fromFounder: lastMessage.fromFounder,
      createdAt: new Date(lastMessage.createdAt).toISOString(),
    },
    readOnly: row.readOnly,
    blockId: row.blockId,
  };
}

export type ShownMessage = Omit<MessageRow, 'removed' | 'readAt' | 'inbox'> & {
  seen: boolean;
  signature: string | null;
};

/** Without a `viewerId`, the message as everyone but its sender sees it. */
export function messageView(message: ShownMessage, viewerId?: string): Message {
  const mine = message.senderId === viewerId;
  return {
    id: message.id,
    conversationId: message.conversationId,
    position: message.position,
    text: message.text,
    quote: message.quote && { section: message.quote.section, text: message.quote.text },
    fromFounder: message.fromFounder,
    author: message.signature || null,
    mine,
    clientId: mine ? message.clientId : null,
    seen: message.seen,
    createdAt: message.createdAt.toISOString(),
  };
}
