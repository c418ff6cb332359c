import { FUND_LEVEL_LABELS, FUND_LEVELS, type FundLevel } from '@founder-video/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Notice, RadioRow, Sheet } from '@/components/ui';
import { useStance } from '@/hooks/useStance';
import type { StanceChange } from '@/utils/stance';
import type { StanceSheetProps } from './RatingSheet';
import { tick } from './tick';

export const NON_BINDING =
  'A non-binding signal. No money moves, and you can change or withdraw it at any time.';

export function FundInterestSheet({ startup, onClosed, ...sheet }: StanceSheetProps) {
  const { stance, change } = useStance(startup);
  const current = stance.state === 'active' ? stance.level : null;
  const [picked, setPicked] = useState<{ id: string; level: FundLevel }>();
  const level = picked?.id === startup.id ? picked.level : current;

  // The buttons keep their words while the sheet slides away.
  const [isActive, setIsActive] = useState(current !== null);
  if (sheet.visible && isActive !== (current !== null)) setIsActive(current !== null);

  function finish(chosen: StanceChange) {
    tick();
    change(chosen);
    sheet.onClose();
  }

  return (
    <Sheet
      title="I'd fund this"
      description={NON_BINDING}
      onClosed={() => {
        setPicked(undefined);
        onClosed?.();
      }}
      footer={
        <>
          <Button
            label={isActive ? 'Change' : 'Save'}
            disabled={level === null}
            onPress={() => level && finish({ kind: 'signal', level })}
          />
          {isActive && (
            <Button
              label="Withdraw"
              variant="dangerGhost"
              onPress={() => finish({ kind: 'withdraw' })}
            />
          )}
        </>
      }
      {...sheet}
    >
      <View role="radiogroup" aria-label="How interested you are" className="gap-2">
        {FUND_LEVELS.map((option) => (
          <RadioRow
            key={option}
            label={FUND_LEVEL_LABELS[option]}
            selected={option === level}
            onPress={() => setPicked({ id: startup.id, level: option })}
          />
        ))}
      </View>
      <Notice icon="eye-off-outline" className="gap-2 pr-1">
        Founders see a total, never you or your level.
      </Notice>
    </Sheet>
  );
}
