// Keeps cached updates and comments right whichever screen is open, so it loads at sign-in.
import { router } from 'expo-router';
import { toast } from '@/store/overlay';
import { discardEntry, onDelivered, onRefused } from './outbox';
import { prependPagedItem, refreshRoute, removePagedItem } from './routeCache';
import { onServerEvent } from './socket';
import { markListsStale } from './stanceCache';
import { patchUpdate, withLike } from './updateCache';

onServerEvent('update:new', ({ startupId }) => {
  markListsStale();
  void refreshRoute('getFeed');
  void refreshRoute('listStartupUpdates', { params: { id: startupId } });
});

onServerEvent('comment:new', ({ updateId: id }) => {
  void refreshRoute('listComments', { params: { id } });
  void refreshRoute('getUpdate', { params: { id } });
});

for (const route of ['likeUpdate', 'unlikeUpdate'] as const) {
  const liked = route === 'likeUpdate';
  onDelivered(route, (_, { input }) => {
    patchUpdate(input.params.id, (update) => withLike(update, liked));
    if (!liked) removePagedItem('listLikedUpdates', input.params.id);
    void refreshRoute('listLikedUpdates');
  });
  onRefused(route, (error, entry) => {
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
