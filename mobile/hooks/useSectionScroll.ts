import { useRef, useState, type RefObject } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** A section counts as being read once its top is this close to the bar. */
const READING_LINE = 48;

interface Position {
  isPastHero: boolean;
  isBarPinned: boolean;
  section: string | undefined;
}

export interface SectionScroll extends Position {
  scrollRef: RefObject<ScrollView | null>;
  /** For the `onLayout` of `hero`, `intro` and each section, which lie in that order. */
  measure: (block: string) => (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  jumpTo: (section: string) => void;
}

/** Follows a page of a hero, an intro, a section bar and sections, under a top bar of `covered` points. */
export function useSectionScroll(sections: string[], covered: number): SectionScroll {
  const scrollRef = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  // Heights rather than positions: a browser reports a block that grows, but not one that moves.
  const heights = useRef(new Map<string, number>()).current;
  const jump = useRef<{ y: number; distance: number }>(undefined);
  const [isPastHero, setIsPastHero] = useState(false);
  const [isBarPinned, setIsBarPinned] = useState(false);
  const [section, setSection] = useState<string>();

  const offsetAfter = (blocks: string[]) =>
    blocks.reduce((sum, block) => sum + (heights.get(block) ?? 0), -covered);
  const offsetOf = (name: string) =>
    offsetAfter(['hero', 'intro', ...sections.slice(0, sections.indexOf(name))]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const y = contentOffset.y;
    setIsPastHero(y >= offsetAfter(['hero']));
    setIsBarPinned(y >= offsetAfter(['hero', 'intro']) - 1);

    // The tapped section stays chosen on the way there, even if the page ends before it tops out.
    if (jump.current && Math.abs(jump.current.y - y) <= jump.current.distance + 1) {
      jump.current.distance = Math.abs(jump.current.y - y);
      return;
    }
    jump.current = undefined;
    const isAtEnd = y > 0 && y + layoutMeasurement.height >= contentSize.height - 1;
    setSection(sections.filter((name) => isAtEnd || offsetOf(name) <= y + READING_LINE).at(-1));
  }

  function jumpTo(name: string) {
    const y = offsetOf(name);
    jump.current = { y, distance: Infinity };
    setSection(name);
    scrollRef.current?.scrollTo({ y, animated });
  }

  const measure = (block: string) => (event: LayoutChangeEvent) => {
    // A screen that is covered by another measures as nothing on the web.
    const { width, height } = event.nativeEvent.layout;
    if (width > 0) heights.set(block, height);
  };

  return {
    scrollRef,
    measure,
    onScroll,
    jumpTo,
    isPastHero,
    isBarPinned,
    section: section ?? sections[0],
  };
}
