import { anonymousLabel, PLATFORM_TEAM, type Conversation } from '@founder-video/contract';
import { router } from 'expo-router';
import { NoTeam } from '@/components/approval/NoTeam';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { PagedList } from '@/components/data/PagedList';
import { EmptyState, Header, Screen, Text } from '@/components/ui';
import { findKnownStartup, useConversationList, useTeamChat } from '@/hooks/useConversations';
import { useAddressOf, useUnsentMessages } from '@/hooks/useMessageDraft';
import { useUser } from '@/store/session';
import { ConversationRow } from './ConversationRow';

const LOOKS = {
  investor: {
    title: 'Messages',
    subtitle: 'Anonymous until you reveal your name',
    icon: 'eye-off',
    empty: 'No conversations yet',
  },
  founder: {
    title: 'Messages',
    subtitle: 'Shared with your co-founders',
    icon: 'people',
    empty: 'No investor has written yet',
  },
  staff: {
    title: 'Founder inbox',
    subtitle: 'Shared by the platform team',
    icon: 'people',
    empty: 'No founders yet',
  },
} as const;

function ListedRow({ conversation }: { conversation: Conversation }) {
  const href = `/conversations/${conversation.id}` as const;
  return <ConversationRow thread={conversation} address={useAddressOf(conversation)} href={href} />;
}

const TEAM_CHAT = {
  kind: 'founder_team',
  title: PLATFORM_TEAM,
  posterUrl: null,
  nameRevealed: false,
} as const;

/** Unsent messages whose conversation is not listed: a first message, or one that is gone. */
function UnlistedRows({ listed }: { listed: (string | undefined)[] }) {
  const isInvestor = useUser().role === 'investor';
  const addresses = new Set(useUnsentMessages().map(({ input }) => input.params.id));
  return [...addresses]
    .filter((address) => !listed.includes(address))
    .map((address) => {
      const { name = 'Conversation', posterUrl = null } = findKnownStartup(address) ?? {};
      return (
        <ConversationRow
          key={address}
          thread={{ kind: 'investor_founder', title: name, posterUrl, nameRevealed: false }}
          address={address}
          href={isInvestor ? `/startups/${address}/message` : `/conversations/${address}`}
        />
      );
    });
}

function FounderRows({ listed }: { listed: string[] }) {
  const { data: chat } = useTeamChat();
  return (
    <>
      <ConversationRow thread={chat ?? TEAM_CHAT} address={chat?.id ?? ''} href="/team-chat" />
      <Text
        variant="small"
        weight="bold"
        tone="muted"
        role="heading"
        aria-level={2}
        className="px-4 pb-1 pt-5"
      >
        Investors
      </Text>
      <UnlistedRows listed={[...listed, chat?.id]} />
    </>
  );
}

function NoConversations() {
  const { role, country } = useUser();
  const message = {
    investor: `Ask a founder anything from their profile. They see only “${anonymousLabel(country)}”.`,
    founder: 'Investors start a conversation from your profile, and it appears here.',
    staff: 'A chat appears here for every startup whose founders have joined.',
  }[role];
  const discover = { label: 'Discover startups', onPress: () => router.navigate('/discover') };
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={LOOKS[role].empty}
      message={message}
      action={role === 'investor' ? discover : undefined}
    />
  );
}

/** The Messages tab of investors and founders, and the staff's Founder inbox. */
export function ConversationsScreen() {
  const { role, startupId } = useUser();
  const conversations = useConversationList();
  const hasUnsent = useUnsentMessages().length > 0;
  const listed = conversations.items.flatMap((item) => [item.id, item.startupId]);
  const Rows = role === 'founder' ? FounderRows : UnlistedRows;
  const { title, subtitle, icon } = LOOKS[role];

  // What they wrote and could not send is still theirs to copy and discard.
  if (role === 'founder' && !startupId) {
    return (
      <Screen tab scroll padded={false} header={<Header title={title} />}>
        <UnlistedRows listed={[]} />
        <NoTeam />
      </Screen>
    );
  }

  return (
    <Screen tab header={<Header title={title} subtitle={subtitle} subtitleIcon={icon} />}>
      <OfflineBanner />
      <PagedList
        query={conversations}
        renderItem={({ item }: { item: Conversation }) => <ListedRow conversation={item} />}
        ListHeaderComponent={<Rows listed={listed} />}
        empty={hasUnsent ? null : <NoConversations />}
      />
    </Screen>
  );
}
