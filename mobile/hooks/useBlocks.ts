import type { Block, BlockTarget } from '@founder-video/contract';
import { api } from '@/services/api';
import { messageOf } from '@/services/apiError';
import { forgetRoute, refreshQueries, removePagedItem } from '@/services/routeCache';
import { confirm, toast } from '@/store/overlay';
import { useUser } from '@/store/session';
import { usePagedRoute, type PagedQuery } from './useRouteQuery';

const UNBLOCK_LIMIT_NOTE = 'A founder can unblock five times a day.';
const THREAD_ROUTES = [
  'listMessages',
  'listComments',
  'getConversation',
  'getStartupThread',
] as const;

export const useBlockList = (): PagedQuery<Block> => usePagedRoute('listBlocks');

/** The app cannot tell what else the person wrote, so everything that may hold it is read again. */
async function changeBlocks(change: () => Promise<unknown>, outcome: string): Promise<boolean> {
  try {
    await change();
  } catch (error) {
    toast(messageOf(error));
    return false;
  }
  for (const name of THREAD_ROUTES) forgetRoute(name);
  void refreshQueries({ predicate: (query) => query.meta?.live !== false });
  toast(outcome);
  return true;
}

/** Asks, then blocks. Answers whether the person is blocked now. */
export function useBlock(): (target: BlockTarget) => Promise<boolean> {
  const isFounder = useUser().role === 'founder';
  return async (target) => {
    const isTeam = !isFounder && target.conversationId !== undefined;
    const confirmed = await confirm({
      title: isTeam ? 'Block these founders?' : 'Block this person?',
      message: isFounder
        ? `You will no longer see what they write, and they cannot write to your team. They are not notified. ${UNBLOCK_LIMIT_NOTE}`
        : 'You will no longer see what they write, and they cannot message you. They are not notified.',
      confirmLabel: 'Block',
      danger: true,
    });
    const block = () => api('createBlock', { body: target });
    return confirmed && changeBlocks(block, 'Blocked. You can undo this in Settings.');
  };
}

export function useUnblock(): (blockId: string) => Promise<boolean> {
  const isFounder = useUser().role === 'founder';
  return async (id) => {
    const confirmed = await confirm({
      title: 'Remove this block?',
      message: `You will see what they write again, unless you also blocked them from somewhere else. ${isFounder ? UNBLOCK_LIMIT_NOTE : ''}`,
      confirmLabel: 'Unblock',
    });
    async function unblock() {
      await api('removeBlock', { params: { id } });
      removePagedItem('listBlocks', id);
    }
    return confirmed && changeBlocks(unblock, 'Block removed.');
  };
}
