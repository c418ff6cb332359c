import { FUND_LEVELS } from '@founder-video/contract';
import fc from 'fast-check';
import { applyChange, interestOf, undoOf } from '@/utils/stance';

const untouched = interestOf({
  id: 'id',
  name: 'Birch',
  mine: { following: false, stars: null, level: null, state: null, note: '' },
});

const anyChange = fc.oneof(
  fc.record({
    kind: fc.constantFrom('follow', 'unfollow', 'clearRating', 'withdraw', 'forgetInterest'),
  }),
  fc.record({ kind: fc.constant('rate'), stars: fc.integer({ min: 1, max: 5 }) }),
  fc.record({ kind: fc.constant('signal'), level: fc.constantFrom(...FUND_LEVELS) }),
);

const onDay = (day) => new Date(Date.UTC(2026, 0, day)).toISOString();

test('every change is safe to repeat, and Undo restores the row with its dates', () => {
  fc.assert(
    fc.property(fc.array(anyChange), anyChange, (history, change) => {
      const before = history.reduce(
        (row, past, day) => applyChange(row, past, onDay(day)),
        untouched,
      );
      const after = applyChange(before, change, onDay(100));
      expect(applyChange(after, change, onDay(101))).toEqual(after);

      const undone = undoOf(before, change).reduce(
        (row, step) => applyChange(row, step, onDay(102)),
        after,
      );
      expect(undone).toEqual(before);
    }),
    { seed: 3, numRuns: 500 },
  );
});
