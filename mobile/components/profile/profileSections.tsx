import type { ProfileContent, StartupProfile } from '@founder-video/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StartupUpdates } from '@/components/feed/StartupUpdates';
import { Icon, LinkedText, Text } from '@/components/ui';
import { longDate, toDate } from '@/utils/dates';
import { FaqList } from './FaqList';
import { TeamList } from './TeamList';
import { Timeline } from './Timeline';

export interface ProfileSection {
  title: string;
  body: ReactNode;
  /** What "Ask about this" quotes. A section without it cannot be asked about. */
  quote?: string;
  footnote?: ReactNode;
}

const prose = (title: string, text: string): ProfileSection => ({
  title,
  quote: text,
  body: <LinkedText tone="secondary">{text}</LinkedText>,
});

/** A profile's sections in reading order, without the empty ones. */
export function sectionsOf(content: ProfileContent, asOf: Date): ProfileSection[] {
  const { milestones, team, faqs } = content;
  return [
    prose('Problem', content.problem),
    prose('Solution', content.solution),
    prose('Product', content.product),
    prose('Market', content.market),
    prose('Traction', content.traction),
    {
      title: 'Milestones',
      quote: milestones.map(({ title }) => title).join(' · '),
      body: <Timeline milestones={milestones} asOf={asOf} />,
    },
    {
      title: 'Team',
      quote: team.map(({ name }) => name).join(', '),
      body: <TeamList team={team} />,
    },
    {
      title: 'FAQ',
      quote: faqs.map(({ question }) => question).join(' '),
      body: <FaqList faqs={faqs} />,
    },
  ].filter(({ quote }) => quote !== '');
}

function ApprovalDate({ approvedAt }: { approvedAt: string }) {
  return (
    <View className="mt-4 flex-row items-center gap-2">
      <Icon name="document-text-outline" size={14} tone="muted" />
      <Text variant="detail" tone="muted" className="flex-1">
        {`The founders approved this profile on ${longDate(approvedAt)}.`}
      </Text>
    </View>
  );
}

/** The date closes the part that the founders approved. Their updates follow it. */
export function liveSectionsOf(profile: StartupProfile): ProfileSection[] {
  const approved = sectionsOf(profile, toDate(profile.approvedAt));
  const footnote = <ApprovalDate approvedAt={profile.approvedAt} />;
  return [
    ...approved.map((section) =>
      section === approved.at(-1) ? { ...section, footnote } : section,
    ),
    { title: 'Updates', body: <StartupUpdates startupId={profile.id} /> },
  ];
}
