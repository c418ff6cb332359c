import { useEffect } from 'react';
import { View } from 'react-native';
import { DisplayNameField } from '@/components/settings/DisplayNameField';
import { Avatar, Button, Icon, Sheet, SubmitButton, Text, type IconName } from '@/components/ui';
import { useRevealForm } from '@/hooks/useReveal';
import { useUser } from '@/store/session';

const CONSEQUENCES: [IconName, string][] = [
  ['chatbubble-outline', 'The team may also work out which comments are yours.'],
  ['arrow-undo-outline', 'You can hide your name again, but they may remember it.'],
  ['lock-closed-outline', 'Your email address, ratings and notes stay private.'],
];

interface RevealSheetProps {
  conversationId: string;
  startupName: string;
  visible: boolean;
  onClose: () => void;
}

export function RevealSheet({ conversationId, startupName, visible, onClose }: RevealSheetProps) {
  const { displayName } = useUser();
  const form = useRevealForm(conversationId, onClose);

  // The name can also change in Settings.
  const { setValue } = form;
  useEffect(() => setValue('displayName', displayName), [setValue, displayName]);

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Reveal your name?"
      description={`Every founder of ${startupName} will see it in this conversation. Other startups will not.`}
    >
      {displayName ? (
        <View className="flex-row items-center gap-3 rounded-control border border-line p-3">
          <Avatar name={displayName} size={40} />
          <Text weight="bold" className="flex-1">
            {displayName}
          </Text>
        </View>
      ) : (
        <DisplayNameField form={form} />
      )}
      {CONSEQUENCES.map(([icon, text]) => (
        <View key={icon} className="flex-row items-center gap-3 px-1">
          <Icon name={icon} size={18} tone="accent" />
          <Text variant="small" tone="secondary" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
      {/* Not pinned, so that on a small phone nobody agrees without passing what it means. */}
      <View className="gap-2 pt-2">
        <SubmitButton form={form} label="Reveal" />
        <Button label="Stay anonymous" variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}
