import { LIMITS, textLength, type Quote, type Thread } from '@founder-video/contract';
import { randomUUID } from 'expo-crypto';
import { enqueue } from '@/services/outbox';
import { confirm } from '@/store/overlay';
import { useUser } from '@/store/session';
import { findDisclosures, type Disclosure } from '@/utils/selfDisclosure';
import type { UnsentMessage } from '@/utils/threadRows';
import { useDraft } from './useDraft';
import { useOutbox } from './useOutbox';

export interface MessageDraft {
  text: string;
  quote?: Quote;
}

const EMPTY: MessageDraft = { text: '' };

const DISCLOSURE_NAMES: Record<Disclosure, string> = {
  name: 'your name',
  email: 'an email address',
  phone: 'a phone number',
};

/** The id that messages are sent to. An investor's go to the startup, which is known from the start. */
export function useAddressOf({ id, startupId }: Thread): string {
  return useUser().role === 'investor' || id === null ? startupId : id;
}

export const useUnsentMessages = (): UnsentMessage[] => useOutbox('messageStartup', 'sendMessage');

export const useMessageDraft = (address: string): ReturnType<typeof useDraft<MessageDraft>> =>
  useDraft(`message:${address}`, EMPTY);

function acceptsDisclosure(found: Disclosure[]): Promise<boolean> {
  const names = found.map((kind) => DISCLOSURE_NAMES[kind]);
  const listed = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
  return confirm({
    title: 'This could say who you are',
    message: `Your message seems to contain ${listed}. The founders will read it as it is, and it cannot be taken back.`,
    confirmLabel: 'Send anyway',
    cancelLabel: 'Keep editing',
    danger: true,
  });
}

interface Composing {
  draft: MessageDraft;
  change: (change: Partial<MessageDraft>) => void;
  canSend: boolean;
  send: () => Promise<void>;
}

export function useComposing(thread: Thread): Composing {
  const user = useUser();
  const address = useAddressOf(thread);
  const [draft, setDraft] = useMessageDraft(address);
  const length = textLength(draft.text);
  const canSend = length > 0 && length <= LIMITS.message;

  async function send() {
    const isInvestor = user.role === 'investor';
    const found = isInvestor && !thread.nameRevealed ? findDisclosures(draft.text, user) : [];
    if (!canSend || (found.length > 0 && !(await acceptsDisclosure(found)))) return;
    setDraft((current) => {
      // A second tap, before the first has emptied the field, finds the draft gone.
      if (current.text !== draft.text) return current;
      const body = { clientId: randomUUID(), text: draft.text.trim(), quote: draft.quote };
      enqueue(isInvestor ? 'messageStartup' : 'sendMessage', { params: { id: address }, body });
      return EMPTY;
    });
  }

  const change: Composing['change'] = (part) => setDraft((current) => ({ ...current, ...part }));
  return { draft, change, canSend, send };
}
