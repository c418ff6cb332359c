import { InfiniteQueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { queryClient } from '@/services/queryClient';
import { pagedKey, patchPagedItems, prependPagedItem, refreshRoute } from '@/services/routeCache';

/** A list on screen whose answers the test hands over one at a time. */
function openList() {
  const answers = [];
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: pagedKey('getFeed'),
    queryFn: () => new Promise((resolve) => answers.push(resolve)),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  observer.subscribe(() => {});
  const items = () => observer.getCurrentResult().data?.pages.flatMap((page) => page.items);
  async function answer(...page) {
    await waitFor(() => expect(answers).not.toHaveLength(0));
    answers.shift()({ items: page, nextCursor: 'more' });
    await new Promise((resolve) => setTimeout(resolve));
  }
  return { observer, items, answer };
}

afterEach(() => queryClient.clear());

test('a change made while the next page loads is not undone by that page', async () => {
  const list = openList();
  await list.answer({ id: 'a', liked: false });
  void list.observer.fetchNextPage();
  patchPagedItems('getFeed', {}, (item) => (item.id === 'a' ? { ...item, liked: true } : item));
  await list.answer({ id: 'b' });
  expect(list.items()).toEqual([{ id: 'a', liked: true }, { id: 'b' }]);
});

test.each([
  ['lacks', [{ id: 'old' }]],
  ['has', [{ id: 'new' }, { id: 'old' }]],
])(
  'an item that arrives during the first load shows once when the answer %s it',
  async (_, page) => {
    const list = openList();
    prependPagedItem('getFeed', {}, { id: 'new' });
    await list.answer(...page);
    expect(list.items()).toEqual([{ id: 'new' }, { id: 'old' }]);
  },
);

test('a refresh during the first load fetches again after it', async () => {
  const list = openList();
  void refreshRoute('getFeed');
  await list.answer({ id: 'stale' });
  await list.answer({ id: 'fresh' });
  expect(list.items()).toEqual([{ id: 'fresh' }]);
});
