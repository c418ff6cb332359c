/** A drag, in cards and cards a second. Positive is towards the next card. */
export interface Drag {
  distance: number;
  velocity: number;
}

const COAST_SEC = 0.25;
const TURNS_PAGE = 0.2;
/** Lower, so that a wavering finger does not start and stop a video over and over. */
const KEEPS_HEADING = 0.05;
const EDGE_RESISTANCE = 0.25;

function stepOf({ distance, velocity }: Drag, threshold: number): number {
  'worklet';
  const direction = Math.sign(distance);
  return (distance + velocity * COAST_SEC) * direction > threshold ? direction : 0;
}

export function clampPage(page: number, count: number): number {
  'worklet';
  return Math.max(0, Math.min(count - 1, page));
}

/** Where the pager lands if the finger lifts now. */
export function landingPage(page: number, count: number, drag: Drag): number {
  'worklet';
  return clampPage(page + stepOf(drag, TURNS_PAGE), count);
}

/** The card that should be playing while the finger is still down. */
export function headingPage(page: number, count: number, drag: Drag, heading: number): number {
  'worklet';
  const isCommitted = Math.sign(drag.distance) === heading - page;
  return clampPage(page + stepOf(drag, isCommitted ? KEEPS_HEADING : TURNS_PAGE), count);
}

/** Follows the finger as far as the neighbouring cards, and resists past either end of the feed. */
export function draggedOffset(page: number, count: number, wanted: number): number {
  'worklet';
  const near = Math.max(page - 1, Math.min(page + 1, wanted));
  const inside = clampPage(near, count);
  return inside + (near - inside) * EDGE_RESISTANCE;
}
