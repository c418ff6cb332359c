import { createContext, type PropsWithChildren } from 'react';
import { textScaleLimits } from '@/design/tokens';

export const TextScaleLimit = createContext<number>(textScaleLimits.content);

/** For what never scrolls away: its text grows less, to leave the content room above a keyboard. */
export function Pinned({ children }: PropsWithChildren) {
  return <TextScaleLimit value={textScaleLimits.pinned}>{children}</TextScaleLimit>;
}
