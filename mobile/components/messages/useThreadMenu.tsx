import type { Message, ReportSubject, Thread } from '@founder-video/contract';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { ActionSheet, type SheetAction } from '@/components/ui';
import { useBlock } from '@/hooks/useBlocks';
import { toast } from '@/store/overlay';
import { useUser } from '@/store/session';

interface ThreadMenu {
  /** Undefined where a thread has nothing to offer. */
  openForThread?: () => void;
  openForMessage: (message: Message) => void;
  sheets: ReactNode;
}

/** The menus of a thread and of its messages, with the sheets that they lead to. */
export function useThreadMenu({ id, kind, startupId, readOnly }: Thread): ThreadMenu {
  const isFounder = useUser().role === 'founder';
  const block = useBlock();
  // The message outlasts `isOpen`, so that the menu keeps its rows while it slides away.
  const [{ isOpen, message }, setMenu] = useState<{ isOpen: boolean; message?: Message }>({
    isOpen: false,
  });
  const [reported, setReported] = useState<ReportSubject | null>(null);
  const openForMessage = useCallback((message: Message) => setMenu({ isOpen: true, message }), []);

  const report = (label: string, subject: ReportSubject): SheetAction => ({
    label,
    icon: 'flag-outline',
    onPress: () => setReported(subject),
  });

  function blockActions(): SheetAction[] {
    const hasNobody = !isFounder && readOnly === 'no_founders';
    if (id === null || kind === 'founder_team' || readOnly === 'blocking' || hasNobody) return [];
    const label = isFounder ? 'Block this investor' : 'Block these founders';
    const onPress = () => void block({ conversationId: id });
    return [{ label, icon: 'ban-outline', danger: true, onPress }];
  }

  function threadActions(): SheetAction[] {
    if (kind === 'founder_team') return [];
    if (isFounder) {
      return [
        report('Report this investor', { targetType: 'user', targetId: id! }),
        ...blockActions(),
      ];
    }
    if (readOnly === 'unavailable') return blockActions();
    return [
      {
        label: 'Open profile',
        icon: 'open-outline',
        onPress: () => router.navigate(`/startups/${startupId}`),
      },
      report('Report this startup', { targetType: 'startup', targetId: startupId }),
      ...blockActions(),
    ];
  }

  function messageActions({ id: targetId, text, mine, fromFounder }: Message): SheetAction[] {
    const copy: SheetAction = {
      label: 'Copy text',
      icon: 'copy-outline',
      onPress: async () =>
        toast((await setStringAsync(text)) ? 'Copied.' : 'It could not be copied.'),
    };
    if (mine) return [copy];
    return [
      copy,
      report('Report message', { targetType: 'message', targetId }),
      report('Report its author', { targetType: 'user', targetId }),
      ...(fromFounder === isFounder ? [] : blockActions()),
    ];
  }

  const ofThread = threadActions();
  return {
    openForThread: ofThread.length > 0 ? () => setMenu({ isOpen: true }) : undefined,
    openForMessage,
    sheets: (
      <>
        <ActionSheet
          visible={isOpen}
          onClose={() => setMenu({ isOpen: false, message })}
          actions={message ? messageActions(message) : ofThread}
        />
        <ReportSheet subject={reported} onClose={() => setReported(null)} />
      </>
    ),
  };
}
