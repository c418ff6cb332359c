import { useRef } from 'react';
import { View } from 'react-native';
import type { Action } from '@/store/overlay';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface SheetAction extends Action {
  icon?: IconName;
  detail?: string;
  danger?: boolean;
}

interface ActionSheetProps {
  visible: boolean;
  onClose: () => void;
  title?: string;
  actions: readonly SheetAction[];
}

/** A menu. The chosen action runs after the sheet has gone, so it may open a picker or a sheet. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps) {
  const chosen = useRef<SheetAction>(undefined);

  function runChosen() {
    const action = chosen.current;
    chosen.current = undefined;
    action?.onPress();
  }

  return (
    <Sheet {...sheet} onClosed={runChosen}>
      <View>
        {actions.map((action) => (
          <Row
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => {
              chosen.current = action;
              sheet.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
