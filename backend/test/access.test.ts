import { expect, test } from 'bun:test';
import { routeNames, sampleInput } from './support/sample-input';
import { useServer } from './support/server';
import { buildWorld } from './support/world';

const server = useServer();
const ROLES = ['investor', 'founder', 'staff'];

// Written apart from the server's own tables, so that a slip in either one shows.
const CALLERS = {
  anyone: `health ready about openApi signUp signIn requestLink signInWithLink signInWithCode apply
    readInvitation acceptInvitation createApplicationUpload sendApplicationUploadPart
    completeApplicationUpload getApplicationUpload endSignIn`,
  'investor founder staff suspended': 'signOut getMe setPassword exportData closeAccount',
  'investor founder staff': `updateMe getNotificationPrefs updateNotificationPrefs registerPushToken
    discover discoverCountries markSeen getStartup listConversations getUnreadCount getConversation
    listMessages sendMessage markConversationRead fileReport listStartupUpdates getUpdate
    listComments listNotices readNotice getAnnouncement`,
  'investor founder': 'createBlock listBlocks removeBlock postComment deleteComment',
  'founder staff': 'createUpload sendUploadPart completeUpload getUpload discardUpload',
  investor: `follow unfollow markUpdatesSeen rate clearRating signalInterest withdrawInterest saveNote
    deleteNote listFollowing listRated listFunding listNoted listAllInterests getStartupThread
    messageStartup setNameRevealed getFeed listLikedUpdates likeUpdate unlikeUpdate`,
  founder: `getFollowers getTeamChat postUpdate deleteUpdate getOwnStartup approveRevision
    requestChanges`,
  staff: `inviteFounder cancelInvitation removeFounder listReviews getReview pickUpStartup saveDraft
    readCaptionFile sendForApproval setFeatured suspendStartup restoreStartup listReports
    dismissReport removeReported suspendReported listSuspensions liftSuspension announce`,
};
const callersOf = (name) =>
  Object.keys(CALLERS).find((callers) => CALLERS[callers].split(/\s+/).includes(name));

test('every route admits its roles, and no signed-out, suspended or closing account', async () => {
  const world = await buildWorld(server);
  const nowhere = Object.fromEntries(
    Object.keys(world.ids).map((kind) => [kind, crypto.randomUUID()]),
  );
  for (const name of routeNames) {
    const callers = callersOf(name);
    const outcomeFor = async (person) => {
      const { body } = await person.attempt(name, sampleInput(name, { ...world, ids: nowhere }));
      if (['signed_out', 'suspended', 'server_error'].includes(body?.code)) return body.code;
      return /^Only .* accounts/.test(body?.message) ? 'wrong role' : 'admitted';
    };
    const expectOutcome = async (who, person, outcome) =>
      expect([name, who, await outcomeFor(person)]).toEqual([name, who, outcome]);

    expect([name, callers]).toEqual([name, expect.any(String)]);
    await expectOutcome(
      'visitor',
      server.visitor,
      callers === 'anyone' ? 'admitted' : 'signed_out',
    );
    if (callers === 'anyone') continue;
    for (const role of ROLES) {
      const as = (status) => server.account({ role, status });
      await expectOutcome(
        role,
        await as('active'),
        callers.includes(role) ? 'admitted' : 'wrong role',
      );
      if (!callers.includes(role)) continue;
      const whenSuspended = callers.includes('suspended') ? 'admitted' : 'suspended';
      await expectOutcome(`suspended ${role}`, await as('suspended'), whenSuspended);
      await expectOutcome(`closing ${role}`, await as('closing'), 'signed_out');
    }
  }
});

test("someone else's things are refused", async () => {
  const world = await buildWorld(server);
  const OWNED = `getConversation listMessages sendMessage markConversationRead setNameRevealed
    removeBlock deleteUpdate deleteComment sendUploadPart completeUpload getUpload discardUpload
    approveRevision requestChanges readNotice`.split(/\s+/);
  const admitted = [];
  for (const name of OWNED) {
    for (const who of ['stranger', 'rival', 'staff']) {
      const { status } = await world[who].attempt(name, sampleInput(name, world));
      if (status !== 403 && status !== 404) admitted.push(`${name} ${who} ${status}`);
    }
  }
  expect(admitted).toEqual([]);
});
