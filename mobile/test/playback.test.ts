import fc from 'fast-check';
import { qualityFor, withStretch } from '@/utils/playback/quality';
import { IDLE_PLAYER, stepFor } from '@/utils/playback/schedule';
import { draggedOffset, headingPage, landingPage } from '@/utils/playback/swipe';
import { captionAt, pictureSize } from '@/utils/playback/video';

const seeded = { seed: 1, numRuns: 300 };
const number = (min, max) => fc.double({ min, max, noNaN: true });

describe('a swipe', () => {
  test.each([
    ['a short flick', 0.05, 2, 4],
    ['a slow drag past a fifth', 0.25, 0, 4],
    ['a slow, short drag', 0.1, 0.1, 3],
    ['a long drag that is thrown back', 0.6, -3, 3],
    ['a flick downwards', -0.05, -2, 2],
  ])('%s', (_, distance, velocity, page) => {
    expect(landingPage(3, 10, { distance, velocity })).toBe(page);
  });

  test('moves at most one card, stays in the feed, and lands on a card that is already playing', () => {
    const drags = fc.record({ distance: number(-3, 3), velocity: number(-20, 20) });
    fc.assert(
      fc.property(fc.nat(4), drags, fc.integer({ min: -1, max: 1 }), (page, drag, step) => {
        const landing = landingPage(page, 5, drag);
        expect(Math.abs(landing - page)).toBeLessThanOrEqual(1);
        expect([0, 1, 2, 3, 4]).toContain(Math.abs(landing));
        expect(Math.abs(draggedOffset(page, 5, page + drag.distance) - page)).toBeLessThanOrEqual(
          1,
        );
        if (landing !== page) expect(headingPage(page, 5, drag, page + step)).toBe(landing);
      }),
      seeded,
    );
  });

  test('that slows down keeps the next video playing', () => {
    const slowed = { distance: 0.1, velocity: 0 };
    expect(headingPage(3, 10, slowed, 4)).toBe(4);
    expect(headingPage(3, 10, slowed, 3)).toBe(3);
  });
});

describe('quality', () => {
  const after = (samples, quality, inHandSec, gainedSec) =>
    withStretch(
      samples,
      quality,
      { atMs: 0, position: 0, buffered: inHandSec },
      { atMs: 500, position: 0.5, buffered: inHandSec + gainedSec },
    );

  test('is low until the link has shown that it carries more', () => {
    expect(qualityFor([])).toBe('low');
    expect(qualityFor(after([], 'low', 1, 1.8))).toBe('low');
    expect(qualityFor(after([], 'low', 1, 9))).toBe('high');
  });

  test('falls when a hungry player is fed slowly, but not when a full one idles', () => {
    const fourTimes = (inHandSec) =>
      [1, 2, 3, 4].reduce((samples) => after(samples, 'high', inHandSec, 0.5), [9000]);
    expect(qualityFor(fourTimes(1))).toBe('low');
    expect(qualityFor(fourTimes(9))).toBe('high');
  });
});

describe('sharing the link', () => {
  const videos = [0, 1, 2].map((n) => ({ urls: { high: `/${n}` }, durationSec: 30 }));
  const feed = { videos, page: 1, heading: 1, moving: false, visible: true, quality: 'low' };
  const holding = (page, state = {}) => ({ ...IDLE_PLAYER, video: videos[page], ...state });
  const ready = { hasFrame: true, buffered: 4 };
  const steps = (players, change = {}) =>
    [0, 1, 2].map((page) =>
      stepFor(page, { ...feed, ...change }, (at) => players[at] ?? IDLE_PLAYER),
    );

  test('serves the watched video, then the next, then the previous', () => {
    expect(steps({})).toEqual(['unload', 'load', 'unload']);
    expect(steps({ 1: holding(1, { hasFrame: true, buffered: 0.5 }) })).toEqual([
      'unload',
      'keep',
      'unload',
    ]);
    expect(steps({ 1: holding(1, ready) })).toEqual(['unload', 'keep', 'load']);
    expect(steps({ 1: holding(1, ready), 2: holding(2, ready) })).toEqual(['load', 'keep', 'keep']);
  });

  test('takes the link back from an unfinished preload when the watched video stalls', () => {
    const stalled = holding(1, { stalled: true });
    expect(steps({ 1: stalled, 2: holding(2) })[2]).toBe('unload');
    expect(steps({ 1: stalled, 2: holding(2, ready) })[2]).toBe('keep');
  });

  test('does not make the next video wait its turn while the viewer flicks', () => {
    expect(steps({ 1: holding(1) }, { flicking: true })).toEqual(['unload', 'keep', 'load']);
    expect(steps({ 1: holding(1, { stalled: true }) }, { flicking: true })[2]).toBe('unload');
  });

  test('spends nothing on the previous video while the viewer flicks', () => {
    const players = { 1: holding(1, ready), 2: holding(2, ready) };
    expect(steps(players, { flicking: true })[0]).toBe('unload');
  });

  test('goes on past a video that failed', () => {
    expect(steps({ 1: holding(1, { failed: true }) })).toEqual(['unload', 'keep', 'load']);
  });

  test('ends the download of a card that was left, once it is out of sight', () => {
    const players = { 0: holding(0, { ...ready, hasPlayed: true }), 1: holding(1, ready) };
    expect(steps(players, { moving: true })[0]).toBe('keep');
    expect(steps(players)[0]).toBe('unload');
  });

  test('ends that download during the slide if the arriving video has nothing to show', () => {
    const players = { 0: holding(0, { ...ready, hasPlayed: true }), 1: holding(1) };
    expect(steps(players, { moving: true })[0]).toBe('unload');
  });

  test('prepares the next video again when the quality has changed', () => {
    const players = { 1: holding(1, ready), 2: holding(2, ready) };
    expect(steps(players, { quality: 'high' }).slice(1)).toEqual(['keep', 'load']);
  });

  test('never lets go of the watched video, and holds no other while hidden', () => {
    const flags = fc.record({
      hasFrame: fc.boolean(),
      hasPlayed: fc.boolean(),
      stalled: fc.boolean(),
      failed: fc.boolean(),
      buffered: fc.nat(30),
    });
    fc.assert(
      fc.property(fc.tuple(flags, flags, flags), fc.boolean(), (states, moving) => {
        const players = states.map((state, page) => holding(page, state));
        expect(steps(players, { moving, quality: 'high' })[1]).toBe('keep');
        expect(steps(players, { moving, visible: false })).toEqual(['unload', 'keep', 'unload']);
      }),
      seeded,
    );
  });
});

test('a portrait video fills a phone, and any other shape is shown whole', () => {
  const phone = { width: 400, height: 780 };
  expect(pictureSize({ width: 720, height: 1280 }, phone)).toEqual(phone);
  expect(pictureSize({ width: 1280, height: 720 }, phone)).toEqual({ width: 400, height: 225 });
  expect(pictureSize({ width: 640, height: 640 }, phone)).toEqual({ width: 400, height: 400 });
  expect(pictureSize({ width: 720, height: 1280 }, { width: 400, height: 320 })).toEqual({
    width: 180,
    height: 320,
  });
});

test('captions show from their start until their end, together where they overlap', () => {
  const cues = [
    { start: 1, end: 3, text: 'One' },
    { start: 2, end: 4, text: 'Two' },
  ];
  expect([0.9, 1, 2.5, 3, 4].map((second) => captionAt(cues, second))).toEqual([
    '',
    'One',
    'One\nTwo',
    'Two',
    '',
  ]);
});
