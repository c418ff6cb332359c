// Keeps cached updates and comments right whichever screen is open, so it loads at sign-in.
import { router } from 'expo-router';
import { toast } from '@/store/overlay';
import { discardEntry, onDelivered, onRefused } from './outbox';
import { patchPagedItems, prependPagedItem, refreshRoute } from './routeCache';
import { onServerEvent } from './socket';
import { patchUpdate, withLike } from './updateCache';

onServerEvent('update:new', ({ startupId }) => {
  void refreshRoute('getFeed');
  void refreshRoute('listStartupUpdates', { params: { id: startupId } });
});

onServerEvent('comment:new', ({ updateId: id }) => {
  void refreshRoute('listComments', { params: { id } });
  void refreshRoute('getUpdate', { params: { id } });
});

for (const route of ['likeUpdate', 'unlikeUpdate'] as const) {
  const liked = route === 'likeUpdate';
  onDelivered(route, (_: unknown, { input }: { input: { params: { id: string } } }) => {
    patchUpdate(input.params.id, (update) => withLike(update, liked));

    if (!liked)
      patchPagedItems('listLikedUpdates', {}, (update) =>
        update.id === input.params.id ? null : update,
      );
    void refreshRoute('listLikedUpdates');
  });
  onRefused(route, (error: Error, entry: { id: string }) => {
    discardEntry(entry.id);
    toast(`Your like was not ${liked ? 'saved' : 'removed'}. ${error.message}`);
  });
}

onDelivered('postComment', ({ commentCount, ...comment }, { input: { params } }) => {
  prependPagedItem('listComments', { params }, comment);
  patchUpdate(params.id, (update) => ({
    ...update,
    commentCount: Math.max(update.commentCount, commentCount),
  }));
});

onRefused('postComment', (_, { input: { params } }) => {
  toast('Your comment was not sent.', {
    label: 'View',
    onPress: () => router.navigate(`/update/${params.id}`),
  });
});
