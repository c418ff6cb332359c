import { Image } from 'expo-image';
import {
  startTransition,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useStore } from 'zustand';
import { absoluteUrl } from '@/services/serverAddress';
import { PlayerPool } from '@/services/video/PlayerPool';
import { canShareLink } from '@/utils/playback/schedule';
import { videoOfPitch, type Video } from '@/utils/playback/video';
import { useMarkSeen, type DiscoverFeed } from './discover';
import { usePlayback } from './usePlayback';
import { useSwipePager, type SwipePager } from './useSwipePager';

const FETCH_WITHIN_CARDS = 5;

interface PitchFeed {
  pool: PlayerPool;
  pager: SwipePager;
  /** Where the pager last came to rest. */
  page: number;
  videos: Video[];
  /** False while the very first video needs the link and the processor to itself. */
  isUnderWay: boolean;
}

/** Ties the pager, the players and the list together. One more page follows the last card. */
export function usePitchFeed(feed: DiscoverFeed, height: number, onArrive: () => void): PitchFeed {
  const { items: cards, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = feed;
  const videos = useMemo(() => cards.map(videoOfPitch), [cards]);
  const [pool] = useState(() => new PlayerPool());
  const [page, setPage] = useState(0);
  const [isUnderWay, setIsUnderWay] = useState(false);

  const pager = useSwipePager({
    count: cards.length + 1,
    height,
    onHeading: useCallback(
      (target) => {
        pool.headTo(target);
        setIsUnderWay(true);
      },
      [pool],
    ),
    onLand: useCallback(
      (target) => {
        pool.landOn(target);
        onArrive();
      },
      [onArrive, pool],
    ),
    onRest: useCallback(() => {
      pool.rest();
      // The card that arrives is drawn already, so recycling another can wait for the slide.
      startTransition(() => setPage(pool.page));
    }, [pool]),
  });

  // When a refetch adds or removes startups, the viewer stays with the one on screen.
  const earlierCards = useRef(cards);
  const keepPlace = useEffectEvent(() => {
    const watchedId = earlierCards.current[page]?.id;
    earlierCards.current = cards;
    const found = cards.findIndex(({ id }) => id === watchedId);
    const place = found >= 0 ? found : Math.min(page, cards.length);
    if (place !== page) pager.jumpTo(place);
  });
  useLayoutEffect(() => {
    pool.configure({ videos });
    keepPlace();
  }, [pool, videos]);

  const isNearEnd = cards.length - page <= FETCH_WITHIN_CARDS;
  useEffect(() => {
    if (isNearEnd && hasNextPage && !isFetching && !isFetchNextPageError) void fetchNextPage();
  }, [fetchNextPage, hasNextPage, isFetching, isFetchNextPageError, isNearEnd]);

  const hasSettled = useStore(
    pool.playbackAt(0).store,
    (first) => isUnderWay || first.stalled || canShareLink(first, videos[0]),
  );
  const mayGoOn = videos.length > 0 && (hasSettled || page > 0);
  if (isUnderWay !== mayGoOn) setIsUnderWay(mayGoOn);

  // The next card draws its own poster; this is for the one that a quick swipe reveals after it.
  const posterAhead = videos[page + 2]?.posterUrl;
  const isNextReady = usePlayback(
    pool.playbackAt(page + 1),
    videos[page + 1],
    (next) => next.hasFrame,
  );
  useEffect(() => {
    if (isNextReady && posterAhead) void Image.prefetch(absoluteUrl(posterAhead));
  }, [isNextReady, posterAhead]);

  useMarkSeen(cards[page], pool.playbackAt(page));

  return { pool, pager, page, videos, isUnderWay };
}
