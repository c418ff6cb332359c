import fc from 'fast-check';
import {
  applyEdits,
  conflictingParts,
  editsSince,
  typedProfileSchema,
  withEdit,
} from '@/utils/profileDraft';

const base = { name: 'Name', tagline: 'Tagline', problem: 'Problem' };
const changes = fc.dictionary(fc.constantFrom(...Object.keys(base)), fc.constantFrom('a', 'b'));
const editsOf = (typed) =>
  Object.entries(typed).reduce((edits, [part, to]) => withEdit(edits, base, part, to), {});

test("two people's edits merge, and conflict only where both changed a part differently", () => {
  fc.assert(
    fc.property(changes, changes, (mine, theirs) => {
      const saved = { ...base, ...theirs };
      expect(applyEdits(saved, editsOf(mine))).toEqual({ ...saved, ...mine });
      expect(conflictingParts(saved, editsOf(mine))).toEqual(
        Object.keys(mine).filter((part) => part in theirs && theirs[part] !== mine[part]),
      );
    }),
    { seed: 5 },
  );
});

test('what is typed during a save stays, as an edit of what was saved', () => {
  const sent = { ...base, name: ' New ' };
  const saved = { ...base, name: 'New' };
  expect(editsSince(sent, sent, saved)).toEqual({});
  expect(editsSince(sent, { ...sent, name: 'Newer' }, saved)).toEqual({
    name: { from: 'New', to: 'Newer' },
  });
});

test.each([
  ['4', 4],
  [' 4,5 ', 4.5],
  ['0:04.5', 4.5],
  ['1:00', 60],
  ['soon', undefined],
  ['0.5', undefined],
])('a caption from second 1 to %j ends at %p', (end, seconds) => {
  const captions = typedProfileSchema.shape.captions.safeParse([{ start: '1', end, text: 'Hi' }]);
  expect(captions.data?.[0].end).toBe(seconds);
});
