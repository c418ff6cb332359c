import type { ProfileContent } from '@founder-video/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkedText, Tap, Text } from '@/components/ui';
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

export type AskAbout = (section: string, quote: string) => void;

export function Section({
  title,
  body,
  quote,
  footnote,
  onAsk,
}: ProfileSection & { onAsk?: AskAbout }) {
  return (
    <View className="px-4 pb-2 pt-2">
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading">{title}</Text>
        {onAsk && quote ? (
          <Tap
            aria-label={`Ask about this: ${title}`}
            onPress={() => onAsk(title, quote)}
            className="min-h-11 justify-center"
          >
            <Text variant="small" weight="semibold" tone="accent" className="text-[13px]">
              Ask about this
            </Text>
          </Tap>
        ) : null}
      </View>
      {body}
      {footnote}
    </View>
  );
}
