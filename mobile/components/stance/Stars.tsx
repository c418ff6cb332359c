import { MOST_STARS } from '@founder-video/contract';
import { View } from 'react-native';
import { Icon, Tap } from '@/components/ui';
import type { StanceControl } from '@/hooks/useStance';
import { tick } from './tick';

const STEPS = Array.from({ length: MOST_STARS }, (_, index) => index + 1);

export const starsLabel = (stars: number): string => (stars === 1 ? '1 star' : `${stars} stars`);

function Star({ lit, size }: { lit: boolean; size: number }) {
  return <Icon name={lit ? 'star' : 'star-outline'} tone={lit ? 'accent' : 'muted'} size={size} />;
}

export function Stars({ stars }: { stars: number }) {
  return (
    <View accessible role="img" aria-label={starsLabel(stars)} className="flex-row gap-px">
      {STEPS.map((step) => (
        <Star key={step} lit={step <= stars} size={13} />
      ))}
    </View>
  );
}

/** Tapping the chosen star again clears the rating. */
export function StarPicker({ stance, change, size = 28 }: StanceControl & { size?: number }) {
  return (
    <View role="radiogroup" aria-label="Your rating" className="flex-row justify-center">
      {STEPS.map((stars) => {
        const isChosen = stars === stance.stars;
        return (
          <Tap
            key={stars}
            role="radio"
            aria-label={starsLabel(stars)}
            aria-checked={isChosen}
            accessibilityHint={isChosen ? 'Clears your rating' : undefined}
            onPress={() => {
              tick();
              change(isChosen ? { kind: 'clearRating' } : { kind: 'rate', stars });
            }}
            className="min-h-11 min-w-11 items-center justify-center p-2"
          >
            <Star lit={stars <= (stance.stars ?? 0)} size={size} />
          </Tap>
        );
      })}
    </View>
  );
}
