import { openURL } from 'expo-linking';
import { LinkifyIt } from 'linkify-it';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { confirm, toast } from '@/store/overlay';
import { Text, type TextProps } from './Text';

// Web addresses only: any other scheme could start an action in another app.
const linkFinder = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: false })
  .add('ftp:', null)
  .add('mailto:', null)
  .add('//', null);

async function openAfterAsking(url: string) {
  const confirmed = await confirm({
    title: 'Open this link?',
    message: `${url}\n\nThe site will see your network address, and may be able to tell who you are.`,
    confirmLabel: 'Open link',
  });
  if (confirmed) await openURL(url).catch(() => toast('This link could not be opened.'));
}

/** Text that a user wrote. Its links open only after a question, as a visit can identify the reader. */
export function LinkedText({
  children: text,
  ...props
}: Omit<TextProps, 'children'> & { children: string }) {
  const parts: ReactNode[] = [];
  let end = 0;
  for (const link of linkFinder.match(text) ?? []) {
    const url = link.schema ? link.url : `https://${link.raw}`;
    parts.push(
      text.slice(end, link.index),
      <NativeText
        key={link.index}
        role="link"
        className="underline"
        onPress={() => void openAfterAsking(url)}
      >
        {link.raw}
      </NativeText>,
    );
    end = link.lastIndex;
  }
  return (
    <Text {...props}>
      {parts}
      {text.slice(end)}
    </Text>
  );
}
