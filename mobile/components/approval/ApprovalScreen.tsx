import { LIMITS, routes, type OwnStartup } from '@founder-video/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { QueryState } from '@/components/data/QueryState';
import { ProfilePreview } from '@/components/profile/ProfilePreview';
import { PromptSheet } from '@/components/review/PromptSheet';
import { Button, EmptyState, Header, Notice, Screen } from '@/components/ui';
import { useDecision } from '@/hooks/useDecision';
import { useOwnStartup } from '@/hooks/useOwnStartup';
import { confirm } from '@/store/overlay';
import { standingOf } from './standingOf';

type Revision = NonNullable<OwnStartup['revision']>;

const header = (
  <>
    <Header back title="Profile approval" />
    <OfflineBanner />
  </>
);

function RevisionApproval({ startup, revision }: { startup: OwnStartup; revision: Revision }) {
  // A version that arrives while another is being read must not be approved unseen.
  const [readId, setReadId] = useState(revision.id);
  const [isAsking, setIsAsking] = useState(false);
  const approve = useDecision('approveRevision', 'Approved. Your profile is live.');
  const requestChanges = useDecision('requestChanges', 'Your note was sent');
  const params = { id: readId };
  const isRead = readId === revision.id;

  async function confirmAndApprove() {
    const isSure = await confirm({
      title: 'Approve this profile?',
      message: 'Investors will see it straight away, exactly as shown.',
      confirmLabel: 'Approve and go live',
    });
    if (isSure) approve.take({ params });
  }

  const footer = isRead && revision.awaitsDecision && (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Request changes"
        variant="secondary"
        className="grow"
        onPress={() => setIsAsking(true)}
      />
      <Button
        label="Approve"
        className="grow"
        loading={approve.isPending}
        onPress={() => void confirmAndApprove()}
      />
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      {isRead ? (
        <ProfilePreview
          content={revision.content}
          pitch={revision.pitch}
          above={<Notice {...standingOf(startup)} className="mx-4 my-3" />}
        />
      ) : (
        <EmptyState
          icon="document-text-outline"
          title="A newer version has arrived"
          message="It replaces the one that you had open."
          action={{ label: 'Read it', onPress: () => setReadId(revision.id) }}
        />
      )}
      <PromptSheet
        visible={isAsking}
        onClose={() => setIsAsking(false)}
        title="Request changes"
        description="The platform team will revise the profile and send it to you again."
        schema={routes.requestChanges.body.shape.note}
        field={{ label: 'What should change?', limit: LIMITS.reason, multiline: true }}
        button={{ label: 'Send note' }}
        send={(note) => requestChanges.send({ params, body: { note } })}
      />
    </Screen>
  );
}

export function ApprovalScreen() {
  const query = useOwnStartup();
  const startup = query.data;
  if (startup?.revision) return <RevisionApproval startup={startup} revision={startup.revision} />;
  return (
    <Screen header={header}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="document-text-outline"
            title="Nothing to approve"
            message="When the platform team sends a version of your profile, you will find it here."
            action={{ label: 'Message the team', onPress: () => router.push('/team-chat') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
