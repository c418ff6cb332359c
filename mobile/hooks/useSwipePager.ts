import { useCallback, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampPage, draggedOffset, headingPage, landingPage } from '@/utils/playback/swipe';

const SETTLE = { duration: 240, easing: Easing.out(Easing.cubic) };

/** The callbacks must keep their identity. */
interface PagerOptions {
  count: number;
  height: number;
  /** A drag in progress would now land on this page. */
  onHeading: (page: number) => void;
  onLand: (page: number) => void;
  onRest: () => void;
}

export interface SwipePager {
  gesture: PanGesture;
  /** How far the pager has moved, in pages. */
  offset: SharedValue<number>;
  turn: (step: number) => void;
  jumpTo: (page: number) => void;
}

/** Vertical paging, one page a swipe. On phones the drag runs on the UI thread. */
export function useSwipePager({
  count,
  height,
  onHeading,
  onLand,
  onRest,
}: PagerOptions): SwipePager {
  const offset = useSharedValue(0);
  const page = useSharedValue(0);
  const heading = useSharedValue(0);
  const grabbedAt = useSharedValue(0);
  const direction = useSharedValue(0);

  const slideTo = useCallback(
    (target: number) => {
      'worklet';
      page.set(target);
      offset.set(withTiming(target, SETTLE, () => scheduleOnRN(onRest)));
    },
    [offset, onRest, page],
  );

  const gesture = useMemo(() => {
    const dragOf = (event: { translationY: number; velocityY: number }) => {
      'worklet';
      const distance = -event.translationY / height;
      // A finger that takes a drag back overshoots a little, which is no flick the other way.
      const isTakenBack = distance * direction.get() < 0;
      return { distance, velocity: isTakenBack ? 0 : -event.velocityY / height };
    };
    return Gesture.Pan()
      .withTestId('pager')
      .activeOffsetY([-8, 8])
      .onStart(() => {
        cancelAnimation(offset);
        grabbedAt.set(offset.get());
        heading.set(page.get());
        direction.set(0);
      })
      .onUpdate((event) => {
        const drag = dragOf(event);
        offset.set(draggedOffset(page.get(), count, grabbedAt.get() + drag.distance));
        const target = headingPage(page.get(), count, drag, heading.get());
        if (target === heading.get()) return;
        heading.set(target);
        if (target !== page.get()) direction.set(target - page.get());
        scheduleOnRN(onHeading, target);
      })
      .onEnd((event, wasReleased) => {
        const target = wasReleased ? landingPage(page.get(), count, dragOf(event)) : page.get();
        scheduleOnRN(onLand, target);
        slideTo(target);
      });
  }, [count, direction, grabbedAt, heading, height, offset, onHeading, onLand, page, slideTo]);

  const turn = (step: number) => {
    const target = clampPage(page.get() + step, count);
    if (target === page.get()) return;
    onLand(target);
    slideTo(target);
  };

  const jumpTo = (target: number) => {
    page.set(target);
    offset.set(target);
    onLand(target);
    onRest();
  };

  return { gesture, offset, turn, jumpTo };
}
