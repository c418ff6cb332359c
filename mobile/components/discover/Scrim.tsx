import { LinearGradient } from 'expo-linear-gradient';
import { colors, withOpacity } from '@/design/tokens';

const shade = (opacity: number) => withOpacity(colors.dark.page, opacity);

/** Dark enough behind the text that white stays readable on a white frame. */
const SCRIMS = {
  top: {
    colors: [shade(0.72), shade(0.56), shade(0.2), shade(0)],
    locations: [0, 0.45, 0.75, 1],
    reach: { top: 0, bottom: -56 },
  },
  bottom: {
    colors: [shade(0), shade(0.2), shade(0.62), shade(0.92)],
    locations: [0, 0.15, 0.36, 1],
    reach: { top: -80, bottom: 0 },
  },
} as const;

/** Shades its parent and fades out beyond it, towards the middle of the screen. */
export function Scrim({ edge }: { edge: keyof typeof SCRIMS }) {
  const { reach, ...gradient } = SCRIMS[edge];
  return (
    <LinearGradient
      {...gradient}
      style={{ position: 'absolute', left: 0, right: 0, pointerEvents: 'none', ...reach }}
    />
  );
}
