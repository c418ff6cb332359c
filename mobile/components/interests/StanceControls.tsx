import { FUND_LEVEL_LABELS, FUND_LEVELS } from '@founder-video/contract';
import { View } from 'react-native';
import { NON_BINDING } from '@/components/stance/FundInterestSheet';
import { StarPicker, starsLabel } from '@/components/stance/Stars';
import { Button, Chips, Divider, SwitchRow, Text } from '@/components/ui';
import type { StanceControl } from '@/hooks/useStance';
import { toast } from '@/store/overlay';
import { undoOf, type StanceChange } from '@/utils/stance';

const LEVELS = FUND_LEVELS.map((value) => ({ value, label: FUND_LEVEL_LABELS[value] }));

function outcomeOf(change: StanceChange, name: string): string {
  switch (change.kind) {
    case 'follow':
      return `Following ${name}`;
    case 'unfollow':
      return `Unfollowed ${name}`;
    case 'rate':
      return `Rated ${name} ${starsLabel(change.stars)}`;
    case 'clearRating':
      return `Cleared your rating of ${name}`;
    case 'signal':
      return `${FUND_LEVEL_LABELS[change.level]}: saved for ${name}`;
    case 'withdraw':
      return `Withdrew your interest in ${name}`;
    case 'forgetInterest':
      return `Removed your interest in ${name}`;
  }
}

/** Each change is saved at once, and can be undone from its toast. */
export function StanceControls({ stance, change }: StanceControl) {
  const isActive = stance.state === 'active';
  function changeWithUndo(next: StanceChange) {
    const undo = undoOf(stance, next);
    change(next);
    toast(outcomeOf(next, stance.startup.name), {
      label: 'Undo',
      onPress: () => undo.forEach((step) => change(step)),
    });
  }

  return (
    <View>
      <SwitchRow
        label="Following"
        value={stance.following}
        onValueChange={(isOn) => changeWithUndo({ kind: isOn ? 'follow' : 'unfollow' })}
      />
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-1.5">
        <Text weight="semibold">Rating</Text>
        <View className="-mx-2">
          <StarPicker stance={stance} change={changeWithUndo} size={26} />
        </View>
      </View>
      <Divider />
      <View className="gap-1 pb-3 pt-1">
        <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
          <Text weight="semibold">I&apos;d fund this</Text>
          {stance.level !== null && (
            <Button
              label={isActive ? 'Withdraw' : 'Remove from list'}
              variant="dangerGhost"
              size="sm"
              className="-mx-4"
              onPress={() => changeWithUndo({ kind: isActive ? 'withdraw' : 'forgetInterest' })}
            />
          )}
        </View>
        <Chips
          label="How interested you are"
          options={LEVELS}
          value={isActive ? stance.level : null}
          onChange={(level) =>
            changeWithUndo(level ? { kind: 'signal', level } : { kind: 'withdraw' })
          }
        />
        <Text variant="detail" tone="muted">
          {NON_BINDING}
        </Text>
      </View>
      <Divider />
    </View>
  );
}
