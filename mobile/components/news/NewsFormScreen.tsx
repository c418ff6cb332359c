import { LIMITS } from '@founder-video/contract';
import { FormField, Header, Notice, Screen, SubmitButton } from '@/components/ui';
import { useNewsForm } from '@/hooks/useNewsForm';

export function NewsFormScreen() {
  const form = useNewsForm();
  return (
    <Screen
      scroll
      header={<Header back title="Product news" />}
      footer={<SubmitButton form={form} label="Send news" />}
    >
      <Notice icon="notifications-outline">
        It goes to everyone who has turned on “Product news” in Settings.
      </Notice>
      <FormField control={form.control} name="title" label="Title" limit={LIMITS.tagline} />
      <FormField control={form.control} name="text" label="Text" limit={LIMITS.update} multiline />
    </Screen>
  );
}
