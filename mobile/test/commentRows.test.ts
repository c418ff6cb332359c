import { commentRows } from '@/utils/commentRows';

const sent = (id, thread, position, clientId = null) => ({ id, thread, position, clientId });
const unsent = (clientId, parentId?) => ({ input: { body: { clientId, parentId } } });
const drawn = (comments, entries = []) =>
  commentRows(comments, entries).map(({ id, isReply }) => (isReply ? `> ${id}` : id));

test('comments are drawn once each in thread order, with a stand-in for a missing first one', () => {
  const comments = [sent('c', 10, 0), sent('a', 1, 0), sent('b', 2, 3), sent('c', 10, 0)];
  expect(drawn(comments)).toEqual(['a', 'gone-2', '> b', 'c']);
});

test('an unsent comment stands where it will be, and not beside its delivered self', () => {
  const comments = [sent('a', 1, 0), sent('a1', 1, 1), sent('b', 2, 0, 'delivered')];
  const entries = [unsent('top'), unsent('reply', 'a'), unsent('delivered'), unsent('lost', 'x')];
  expect(drawn(comments, entries)).toEqual(['a', '> a1', '> reply', 'delivered', 'top', 'lost']);
});
