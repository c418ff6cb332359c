import type { DiscoverFilters } from '@founder-video/contract';
import { useScrollToTop } from 'expo-router';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Picture } from '@/components/video/Picture';
import { SEEK_STEP_SEC } from '@/components/video/SeekBar';
import type { DiscoverFeed } from '@/hooks/discover';
import { useBrowserInput } from '@/hooks/useBrowserInput';
import { usePitchFeed } from '@/hooks/usePitchFeed';
import { useIsScreenVisible } from '@/hooks/usePlayback';
import { useOverlay } from '@/store/overlay';
import { toggleSound, useSound } from '@/store/sound';
import { filterLabels } from '@/utils/discoverFilters';
import type { Size } from '@/utils/playback/video';
import { CardSkeleton } from './CardSkeleton';
import { FeedControls } from './FeedControls';
import { FeedPages } from './FeedPages';
import { LastPage } from './LastPage';
import { PitchCard } from './PitchCard';
import { StanceSheets, type StanceQuestion } from './StanceSheets';

const HELD_RATE = 2;

interface PitchFeedProps {
  feed: DiscoverFeed;
  frame: Size;
  /** The room on either side of the frame. */
  sideRoom: number;
  filters: DiscoverFilters;
  onClearFilters: () => void;
}

/** Mounts while the first page is still on its way, to have a player ready for it. */
export function PitchFeed({ feed, frame, sideRoom, filters, onClearFilters }: PitchFeedProps) {
  const cards = feed.items;
  const { width, height } = frame;
  const visible = useIsScreenVisible();
  const muted = useSound((sound) => sound.muted);
  const hasSheetOpen = useOverlay((overlay) => overlay.sheets.length > 0);
  const [isHeld, setIsHeld] = useState(false);
  const [question, setQuestion] = useState<StanceQuestion>();

  // With reduced motion nothing starts by itself, and the viewer's choice lasts from card to card.
  const reducesMotion = useReducedMotion();
  const [paused, setPaused] = useState(reducesMotion);
  const togglePause = () => setPaused(!paused);
  const { pool, pager, page, videos, isUnderWay } = usePitchFeed(
    feed,
    height,
    useCallback(() => setPaused((wasPaused) => wasPaused && reducesMotion), [reducesMotion]),
  );

  useEffect(() => {
    pool.configure({
      visible,
      muted,
      paused: paused || hasSheetOpen,
      rate: isHeld ? HELD_RATE : 1,
    });
  }, [hasSheetOpen, isHeld, muted, paused, pool, visible]);

  const watched = pool.playbackAt(page);
  useBrowserInput(visible && !hasSheetOpen, {
    turn: pager.turn,
    seekBy: (steps) => watched.seek(watched.state.position + steps * SEEK_STEP_SEC),
    togglePause,
    toggleSound,
  });

  const top = useRef({ scrollToTop: feed.restart });
  useScrollToTop(top);

  // The first video is asked for before its card is drawn.
  const showsCards = useDeferredValue(cards.length > 0, false) && cards.length > 0;
  const cardFrame = useMemo(() => ({ width, height }), [width, height]);

  function drawPage(near: number) {
    if (showsCards && near === cards.length) {
      const isFiltered = filterLabels(filters).length > 0;
      return <LastPage feed={feed} isFiltered={isFiltered} onClearFilters={onClearFilters} />;
    }
    const [card, video] = showsCards ? [cards[near], videos[near]] : [];
    if (near !== page && !(card && isUnderWay)) return null;
    const playback = pool.playbackAt(near);
    return (
      <>
        <Picture
          video={video}
          playback={playback}
          frame={cardFrame}
          // Another screen may need a player of its own.
          hasPlayer={visible || near === page}
          deferPoster={!isUnderWay}
        />
        {card && video ? (
          <PitchCard
            card={card}
            video={video}
            playback={playback}
            onHold={setIsHeld}
            onAsk={setQuestion}
          />
        ) : (
          <CardSkeleton />
        )}
      </>
    );
  }

  return (
    <>
      <FeedPages pager={pager} page={page} frame={frame}>
        {drawPage}
      </FeedPages>
      {showsCards && (
        <FeedControls
          card={cards[page]}
          isFirst={page === 0}
          paused={paused}
          isHeld={isHeld}
          sideRoom={sideRoom}
          onTurn={pager.turn}
          onTogglePause={togglePause}
        />
      )}
      {question && <StanceSheets question={question} onChange={setQuestion} />}
    </>
  );
}
