import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { TextScaleLimit } from '@/components/ui/Pinned';
import { textScaleLimits } from '@/design/tokens';
import type { SwipePager } from '@/hooks/useSwipePager';
import { playerIndexOf } from '@/utils/playback/schedule';
import type { Size } from '@/utils/playback/video';
import { SlidingPage } from './SlidingPage';

/** A browser still scrolls a box whose overflow is merely hidden, to reach a focused button. */
const CLIPPED = 'flex-1 overflow-hidden web:overflow-clip';

const SMALL_PHONE_TEXT_LIMIT = 1.2;

/** A card cannot scroll, so its text grows only so far; the profile has it at any size. */
const textLimitWithin = ({ width, height }: Size): number =>
  width < 360 || height < 680 ? SMALL_PHONE_TEXT_LIMIT : textScaleLimits.pinned;

interface FeedPagesProps {
  pager: SwipePager;
  page: number;
  frame: Size;
  children: (page: number) => ReactNode;
}

/** The page on screen and its two neighbours, which follow the finger. */
export function FeedPages({ pager, page, frame, children }: FeedPagesProps) {
  // In player order, so that no view moves in the tree as the pages turn.
  const nearPages = [page - 1, page, page + 1].sort((a, b) => playerIndexOf(a) - playerIndexOf(b));

  return (
    <TextScaleLimit value={textLimitWithin(frame)}>
      <GestureDetector gesture={pager.gesture}>
        <View collapsable={false} className={CLIPPED}>
          {nearPages.map((near) => (
            <SlidingPage
              key={playerIndexOf(near)}
              page={near}
              isCurrent={near === page}
              offset={pager.offset}
              height={frame.height}
            >
              {children(near)}
            </SlidingPage>
          ))}
        </View>
      </GestureDetector>
    </TextScaleLimit>
  );
}
