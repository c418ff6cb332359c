import { View } from 'react-native';
import { Notice, Row } from '@/components/ui';
import type { StanceControl } from '@/hooks/useStance';
import { confirm } from '@/store/overlay';

/** Nothing can be added to a startup that is unavailable, so there is no Undo: it asks first. */
export function StanceRemovals({ stance, change }: StanceControl) {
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
