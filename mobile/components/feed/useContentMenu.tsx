import type { Comment, ReportSubject, Update } from '@founder-video/contract';
import { useState, type ReactNode } from 'react';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { ActionSheet, type SheetAction } from '@/components/ui';
import { useBlock } from '@/hooks/useBlocks';
import { useDeleteUpdate } from '@/hooks/useUpdates';
import { useUser } from '@/store/session';

interface ContentMenu {
  openForUpdate: (update: Update) => void;
  openForComment: (comment: Comment, onDelete: () => void) => void;
  /** Draw these once on the screen. */
  sheets: ReactNode;
}

/** Report, Block author and Delete, for the updates and comments of one screen. */
export function useContentMenu(onUpdateGone?: () => void): ContentMenu {
  const user = useUser();
  const block = useBlock();
  const deleteUpdate = useDeleteUpdate();
  const [menu, setMenu] = useState({ visible: false, title: '', actions: [] as SheetAction[] });
  const [reported, setReported] = useState<ReportSubject | null>(null);

  const leaveIf = (isGone: boolean) => isGone && onUpdateGone?.();
  const deleteAction = (label: string, onPress: () => void): SheetAction[] => [
    { label, icon: 'trash-outline', danger: true, onPress },
  ];
  const reportAction = (subject: ReportSubject): SheetAction[] => [
    { label: 'Report', icon: 'flag-outline', onPress: () => setReported(subject) },
  ];
  const blockAction = (onPress: () => void): SheetAction[] =>
    user.role === 'staff'
      ? []
      : [{ label: 'Block author', icon: 'ban-outline', danger: true, onPress }];

  function openForUpdate({ id, startup, canBlockAuthor }: Update) {
    const actions =
      startup.id === user.startupId
        ? deleteAction('Delete update', () => void deleteUpdate(id).then(leaveIf))
        : [
            ...reportAction({ targetType: 'update', targetId: id }),
            ...(canBlockAuthor
              ? blockAction(() => void block({ updateId: id }).then(leaveIf))
              : []),
          ];
    setMenu({ visible: true, title: `Update from ${startup.name}`, actions });
  }

  function openForComment({ id, author, mine }: Comment, onDelete: () => void) {
    const actions = mine
      ? deleteAction('Delete comment', onDelete)
      : [
          ...reportAction({ targetType: 'comment', targetId: id }),
          ...blockAction(() => void block({ commentId: id })),
        ];
    setMenu({ visible: true, title: mine ? 'Your comment' : `Comment by ${author}`, actions });
  }

  const sheets = (
    <>
      <ActionSheet {...menu} onClose={() => setMenu((open) => ({ ...open, visible: false }))} />
      <ReportSheet subject={reported} onClose={() => setReported(null)} />
    </>
  );
  return { openForUpdate, openForComment, sheets };
}
