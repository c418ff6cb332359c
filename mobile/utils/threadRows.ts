import { LIMITS, type Message, type Quote } from '@founder-video/contract';
import type { OutboxEntry } from '@/store/outbox';

export type UnsentMessage = OutboxEntry<'messageStartup' | 'sendMessage'>;

/** A bubble: a message from the server, or one that is still in the outbox. */
export interface ThreadRow {
  /** The same before and after delivery, so that the bubble stays where it is. */
  key: string;
  text: string;
  quote?: Quote | null;
  createdAt: string;
  message?: Message;
  unsent?: UnsentMessage;
}

/** Newest first. An entry whose answer was lost is on the server already, and is drawn once. */
export function threadRows(messages: readonly Message[], unsent: UnsentMessage[]): ThreadRow[] {
  const delivered = new Map<string, ThreadRow>();
  // Events may arrive out of order, and a page may overlap what they brought.
  for (const message of [...messages].sort((a, b) => b.position - a.position)) {
    const { text, quote, createdAt } = message;
    const key = message.clientId ?? message.id;
    delivered.set(key, { key, text, quote, createdAt, message });
  }
  const waiting = unsent
    .map((entry) => {
      const { clientId, text, quote } = entry.input.body;
      return { key: clientId, text, quote, createdAt: entry.createdAt, unsent: entry };
    })
    .filter(({ key }) => !delivered.has(key));
  return [...waiting.reverse(), ...delivered.values()];
}

export const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

function excerpt(text: string): string {
  const characters = [...oneLine(text)];
  if (characters.length <= LIMITS.shortText) return characters.join('');
  const cut = characters.slice(0, LIMITS.shortText - 1).join('');
  return `${cut.replace(/[\s,.;:]+\S{0,20}$/, '')}…`;
}

/** The start of a profile section, as a message quotes it. */
export function quoteOf(section = '', text = ''): Quote | undefined {
  const quote = { section: excerpt(section), text: excerpt(text) };
  return quote.section && quote.text ? quote : undefined;
}
