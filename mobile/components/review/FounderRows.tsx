import { emailSchema, type Review } from '@founder-video/contract';
import { useState } from 'react';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { ActionSheet, IconButton, Row } from '@/components/ui';
import { useDecision } from '@/hooks/useDecision';
import { confirm } from '@/store/overlay';
import { shortDate, toDate } from '@/utils/dates';
import { PromptSheet } from './PromptSheet';

interface InvitationRowProps {
  invitation: Review['invitations'][number];
  onResend: () => void;
}

function InvitationRow({ invitation: { id, email, expiresAt }, onResend }: InvitationRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const cancel = useDecision('cancelInvitation', 'Invitation cancelled');
  const hasExpired = toDate(expiresAt) < new Date();
  return (
    <>
      <Row
        icon="mail-outline"
        label={hasExpired ? 'Invitation expired' : `Invited until ${shortDate(expiresAt)}`}
        detail={email}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={email}
        actions={[
          { label: 'Send again', icon: 'paper-plane-outline', onPress: onResend },
          {
            label: 'Cancel invitation',
            icon: 'close-circle-outline',
            danger: true,
            onPress: () => cancel.take({ params: { id } }),
          },
        ]}
      />
    </>
  );
}

export function FounderRows({ review: { id, name, status, ...team } }: { review: Review }) {
  const [isInviting, setIsInviting] = useState(false);
  const invite = useDecision('inviteFounder', 'Invitation sent');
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
    <SettingsGroup title="Founders">
      {team.founders.map((founder) => (
        <Row
          key={founder.id}
          icon="person-outline"
          label={founder.displayName}
          trailing={
            <IconButton
              icon="person-remove-outline"
              label={`Remove ${founder.displayName}`}
              variant="plain"
              tone="muted"
              onPress={() => void confirmAndRemove(founder)}
            />
          }
        />
      ))}
      {team.invitations.map((invitation) => (
        <InvitationRow
          key={invitation.email}
          invitation={invitation}
          onResend={() => invite.take({ params: { id }, body: { email: invitation.email } })}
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
    </SettingsGroup>
  );
}
