import { FUND_LEVEL_LABELS, FUND_LEVELS, type Interest } from '@founder-video/contract';
import { View } from 'react-native';
import { NON_BINDING } from '@/components/stance/FundInterestSheet';
import { NoteField } from '@/components/stance/NoteField';
import { StarPicker, starsLabel } from '@/components/stance/Stars';
import { Button, Chip, Divider, Notice, Row, Sheet, SwitchRow, Text } from '@/components/ui';
import { useCachedRow } from '@/hooks/useCachedRow';
import { useStance, type StanceControl } from '@/hooks/useStance';
import { confirm, toast } from '@/store/overlay';
import { undoOf, type StanceChange } from '@/utils/stance';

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

function Controls({ stance, change }: StanceControl) {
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
      <View className="flex-row flex-wrap items-center justify-between py-1.5">
        <Text weight="semibold">Rating</Text>
        <View className="-mr-2">
          <StarPicker stance={stance} change={changeWithUndo} size={26} />
        </View>
      </View>
      <Divider />
      <View className="gap-1 pb-3 pt-1">
        <View className="min-h-11 flex-row flex-wrap items-center justify-between">
          <Text weight="semibold">I&apos;d fund this</Text>
          {stance.level !== null && (
            <Button
              label={isActive ? 'Withdraw' : 'Remove from list'}
              variant="dangerGhost"
              size="sm"
              className="-mr-4"
              onPress={() => changeWithUndo({ kind: isActive ? 'withdraw' : 'forgetInterest' })}
            />
          )}
        </View>
        <View className="flex-row flex-wrap gap-x-2">
          {FUND_LEVELS.map((level) => {
            const isChosen = isActive && stance.level === level;
            return (
              <Chip
                key={level}
                label={FUND_LEVEL_LABELS[level]}
                selected={isChosen}
                onPress={() =>
                  changeWithUndo(isChosen ? { kind: 'withdraw' } : { kind: 'signal', level })
                }
              />
            );
          })}
        </View>
        <Text variant="detail" tone="muted">
          {NON_BINDING}
        </Text>
      </View>
      <Divider />
    </View>
  );
}

/** Nothing can be added to a startup that is unavailable, so there is no Undo: it asks first. */
function Removals({ stance, change }: StanceControl) {
  const removals = [
    {
      kind: 'unfollow',
      label: 'Unfollow',
      icon: 'remove-circle-outline',
      applies: stance.following,
    },
    {
      kind: 'clearRating',
      label: 'Clear rating',
      icon: 'star-outline',
      applies: stance.stars !== null,
    },
    {
      kind: 'withdraw',
      label: 'Withdraw',
      icon: 'hand-left-outline',
      applies: stance.state === 'active',
    },
    {
      kind: 'forgetInterest',
      label: 'Remove from list',
      icon: 'trash-outline',
      applies: stance.state === 'withdrawn',
    },
  ] as const;

  async function remove({ kind, label }: (typeof removals)[number]) {
    const message = `This can't be undone while ${stance.startup.name} is unavailable.`;
    if (await confirm({ title: `${label}?`, message, confirmLabel: label, danger: true })) {
      change({ kind });
    }
  }

  return (
    <View>
      <Notice tone="warning">
        This startup is unavailable for now. What you saved stays here.
      </Notice>
      {removals
        .filter(({ applies }) => applies)
        .map((removal) => (
          <Row
            key={removal.kind}
            icon={removal.icon}
            label={removal.label}
            danger
            trailing={null}
            onPress={() => void remove(removal)}
          />
        ))}
    </View>
  );
}

interface EditSheetProps {
  row: Interest;
  visible: boolean;
  onClose: () => void;
}

export function EditSheet({ row: opened, ...sheet }: EditSheetProps) {
  const row = useCachedRow(opened);
  const control = useStance(row);
  return (
    <Sheet
      title={row.startup.name}
      footer={<Button label="Done" onPress={sheet.onClose} />}
      {...sheet}
    >
      {row.startup.available ? <Controls {...control} /> : <Removals {...control} />}
      <NoteField startup={row} />
    </Sheet>
  );
}
