import { LIMITS, WORDING } from '@founder-video/contract';
import { View } from 'react-native';
import {
  Button,
  Card,
  FormField,
  Header,
  Icon,
  Screen,
  SubmitButton,
  Text,
  type IconName,
} from '@/components/ui';
import { useCloseAccountForm, useDataDownload } from '@/hooks/useAccount';
import { useUser } from '@/store/session';

function Consequence({ icon, children }: { icon: IconName; children: string }) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} tone="muted" />
      <Text variant="small" tone="secondary" className="flex-1">
        {children}
      </Text>
    </View>
  );
}

export function CloseAccountScreen({ onBack }: { onBack?: () => void }) {
  const { role } = useUser();
  const form = useCloseAccountForm();
  const { download, isDownloading } = useDataDownload();
  return (
    <Screen scroll header={<Header back title="Close account" onBack={onBack} />}>
      <Text variant="title" aria-level={2} className="pt-2">
        This can't be undone
      </Text>
      <Card className="gap-3">
        <Consequence icon="log-out-outline">You are signed out on every device.</Consequence>
        <Consequence icon="eye-off-outline">
          Your comments and messages are hidden from everyone at once.
        </Consequence>
        {role === 'founder' && (
          <Consequence icon="newspaper-outline">{`Your updates stay with the startup, by “${WORDING.formerTeamMember}”.`}</Consequence>
        )}
        <Consequence icon="trash-outline">{`Your data is deleted after ${LIMITS.deletionDays} days, and is gone from backups within 30.`}</Consequence>
      </Card>
      <Button
        label="Download my data first"
        icon="download-outline"
        variant="secondary"
        loading={isDownloading}
        onPress={download}
      />
      <FormField
        control={form.control}
        name="confirm"
        label={`Type ${WORDING.closeConfirmation} to confirm`}
        hint="In capital letters."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        className="pt-2"
      />
      <SubmitButton
        form={form}
        label="Close my account"
        variant="danger"
        disabled={form.watch('confirm').trim() !== WORDING.closeConfirmation}
      />
    </Screen>
  );
}
