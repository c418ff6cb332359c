import { anonymousLabel, countryName } from '@founder-video/contract';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Divider, Row, Sheet, SubmitButton, Text } from '@/components/ui';
import { useDisplayNameForm } from '@/hooks/useAccount';
import { useUser } from '@/store/session';
import { DisplayNameField } from './DisplayNameField';

const WHO_SEES_THE_NAME = {
  investor: 'Founders see it only in a conversation where you reveal it.',
  founder: 'People see it beside your updates, replies and messages.',
  staff: 'Founders see it in their chat with the team.',
};

export function AccountCard() {
  const { role, email, displayName, country } = useUser();
  const [isEditing, setIsEditing] = useState(false);
  const form = useDisplayNameForm(() => setIsEditing(false));
  const standing = {
    investor: `Founders see you as ${anonymousLabel(country)}`,
    founder: `Founder · ${countryName(country)}`,
    staff: 'Platform team',
  }[role];

  // The name can also change elsewhere, such as at a first reveal.
  const { reset } = form;
  useEffect(() => reset({ displayName }), [reset, displayName]);

  return (
    <Card className="pb-1">
      <View className="flex-row items-center gap-3 pb-4">
        <Avatar name={displayName} size={52} />
        <View className="flex-1">
          <Text weight="bold" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
          <Text variant="small" tone="muted">
            {standing}
          </Text>
        </View>
      </View>
      <Divider />
      <Row
        label="Display name"
        value={displayName || 'Not set'}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        visible={isEditing}
        onClose={() => setIsEditing(false)}
        title="Your name"
        description={WHO_SEES_THE_NAME[role]}
      >
        <DisplayNameField form={form} onSubmitEditing={form.submit} />
        <SubmitButton form={form} label="Save" />
      </Sheet>
    </Card>
  );
}
