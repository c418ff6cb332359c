import { emailSchema, type Review } from '@founder-video/contract';
import { useState } from 'react';
import { Row, RowGroup } from '@/components/ui';
import { useDecision } from '@/hooks/useDecision';
import { confirm } from '@/store/overlay';
import { shortDate, toDate } from '@/utils/dates';
import { MenuRow } from './MenuRow';
import { PromptSheet } from './PromptSheet';

const validityOf = (expiresAt: string) =>
  toDate(expiresAt) < new Date() ? 'Invitation expired' : `Invited until ${shortDate(expiresAt)}`;

export function FounderRows({ review: { id, name, status, ...team } }: { review: Review }) {
  const [isInviting, setIsInviting] = useState(false);
  const invite = useDecision('inviteFounder', 'Invitation sent');
  const cancel = useDecision('cancelInvitation', 'Invitation cancelled');
  const remove = useDecision('removeFounder', 'Removed from the team');
  const canInvite = status !== 'applied' && status !== 'suspended';
  if (!canInvite && team.founders.length + team.invitations.length === 0) return null;

  async function confirmAndRemove(founder: Review['founders'][number]) {
    const isSure = await confirm({
      title: `Remove ${founder.displayName}?`,
      message: `They lose access to ${name} and its messages. Their updates stay with the startup.`,
      confirmLabel: 'Remove',
      danger: true,
    });
    if (isSure) remove.take({ params: { id, founderId: founder.id } });
  }

  return (
    <RowGroup title="Founders">
      {team.founders.map((founder) => (
        <MenuRow
          key={founder.id}
          icon="person-outline"
          label={founder.displayName}
          title={founder.displayName}
          actions={[
            {
              label: 'Remove from the team',
              icon: 'person-remove-outline',
              danger: true,
              onPress: () => confirmAndRemove(founder),
            },
          ]}
        />
      ))}
      {team.invitations.map(({ id: invitationId, email, expiresAt }) => (
        <MenuRow
          key={email}
          icon="mail-outline"
          label={validityOf(expiresAt)}
          detail={email}
          title={email}
          actions={[
            {
              label: 'Send again',
              icon: 'paper-plane-outline',
              onPress: () => invite.take({ params: { id }, body: { email } }),
            },
            {
              label: 'Cancel invitation',
              icon: 'close-circle-outline',
              danger: true,
              onPress: () => cancel.take({ params: { id: invitationId } }),
            },
          ]}
        />
      ))}
      {canInvite && (
        <Row
          icon="person-add-outline"
          label="Invite a founder"
          onPress={() => setIsInviting(true)}
        />
      )}
      <PromptSheet
        visible={isInviting}
        onClose={() => setIsInviting(false)}
        title="Invite a founder"
        description={`They can approve the profile of ${name}, post its updates and read its messages.`}
        schema={emailSchema}
        field={{ label: 'Email', inputMode: 'email', autoCapitalize: 'none', autoCorrect: false }}
        button={{ label: 'Send invitation' }}
        send={(email) => invite.send({ params: { id }, body: { email } })}
      />
    </RowGroup>
  );
}
