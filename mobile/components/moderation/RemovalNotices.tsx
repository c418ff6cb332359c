import type { RemovalNotice } from '@founder-video/contract';
import { useState } from 'react';
import { Button, Notice, Sheet } from '@/components/ui';
import { useUnreadNotice } from '@/hooks/useNotices';
import { useOverlay } from '@/store/overlay';
import { longDate } from '@/utils/dates';

/** Tells a person what staff removed of theirs and why, one notice at a time. */
export function RemovalNotices() {
  const [unread, markRead] = useUnreadNotice();
  const [shown, setShown] = useState<RemovalNotice>();
  const [isOpen, setIsOpen] = useState(false);
  // iOS shows one sheet at a time, so a notice waits for any other to go.
  const isClear = useOverlay(({ sheets, question }) => sheets.length === 0 && !question);
  if (unread && isClear && !isOpen) {
    setShown(unread);
    setIsOpen(true);
  }
  if (!shown) return null;

  const close = () => {
    markRead(shown.id);
    setIsOpen(false);
  };
  return (
    <Sheet
      visible={isOpen}
      onClose={close}
      title={shown.subject}
      description={`The platform team removed it on ${longDate(shown.createdAt)}.`}
      footer={<Button label="I understand" onPress={close} />}
    >
      <Notice tone="warning" title="Reason">
        {shown.reason}
      </Notice>
    </Sheet>
  );
}
