import { useState, type ComponentProps } from 'react';
import { ActionSheet, Row, type SheetAction } from '@/components/ui';

interface MenuRowProps extends Pick<ComponentProps<typeof Row>, 'icon' | 'label' | 'detail'> {
  title: string;
  actions: SheetAction[];
}

/** A row that opens a menu of what can be done with it. */
export function MenuRow({ title, actions, ...row }: MenuRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row {...row} onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        actions={actions}
      />
    </>
  );
}
