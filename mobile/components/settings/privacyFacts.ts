import { LIMITS } from '@founder-video/contract';
import type { IconName } from '@/components/ui';

interface FactGroup {
  icon: IconName;
  title: string;
  facts: string[];
}

export const privacyFacts: FactGroup[] = [
  {
    icon: 'eye-outline',
    title: 'What founders see',
    facts: [
      'Your messages, from “Investor” and your country. They see your name only in a conversation where you reveal it, and only while you leave it on.',
      'Your comments, as “Investor 1” or “Investor 2”, numbered afresh on every update and with no country. Other investors see the same.',
      `How many people follow them, by country. Countries with fewer than ${LIMITS.smallestCountryGroup} followers are counted together as “Other”.`,
      "How many people currently say “I'd fund this”, and how many like each update.",
    ],
  },
  {
    icon: 'eye-off-outline',
    title: 'What founders never see',
    facts: [
      'Your email address or birth date.',
      'Your ratings and notes. No other user sees them either, nor our staff, and they change no ranking.',
      'Whether you follow them, like an update or would fund them, or at what level.',
      'What you watched, whether you are online or typing, or who reported them.',
    ],
  },
  {
    icon: 'alert-circle-outline',
    title: 'Where anonymity ends',
    facts: [
      'A name that you reveal can be remembered after you hide it again.',
      'A founder who blocks you can see which comments and which conversation disappear together. If you revealed your name there, they may work out which comments are yours.',
      'The interest count is exact. If you signal interest and write at about the same time, a founder may connect the two.',
      'What you write can identify you, and so can opening a link that someone sent. The app asks before it opens one.',
      'Sign-up says when an address is taken, so someone who knows yours can find out that you have an account. Such attempts are rate-limited.',
      'Messages are not end-to-end encrypted. Staff see a message in the app only if it is reported, but whoever runs the server can reach its database.',
    ],
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Your data',
    facts: [
      'The app talks only to our server. It has no analytics or advertising.',
      'Your passcode never leaves this device, and signing out wipes the content saved on it.',
      'Notifications say what kind of thing happened, never who or what was written.',
      `You can download your data or close your account in Settings. Closing hides your content at once and deletes it after ${LIMITS.deletionDays} days; backups are gone within 30.`,
    ],
  },
  {
    icon: 'information-circle-outline',
    title: 'Nothing here is advice',
    facts: [
      'This is a place to discover startups. It offers no investments, gives no advice, takes no payments and holds no money.',
      "“I'd fund this” is not binding, and you can change or withdraw it at any time.",
      'Featured startups are picked by our team and are not recommendations.',
    ],
  },
];
