import type { StartupCard } from '@founder-video/contract';
import { FundInterestSheet } from '@/components/stance/FundInterestSheet';
import { RatingSheet } from '@/components/stance/RatingSheet';
import { useCachedCard } from '@/hooks/useCachedRow';

/** Holds its own card, so that an answer never goes to a startup that has slid in meanwhile. */
export interface StanceQuestion {
  card: StartupCard;
  /** Null once it is answered, while its sheet closes. */
  about: 'rating' | 'funding' | null;
}

interface StanceSheetsProps {
  question: StanceQuestion;
  onChange: (question: StanceQuestion) => void;
}

export function StanceSheets({ question, onChange }: StanceSheetsProps) {
  const { about } = question;
  const card = useCachedCard(question.card);
  const close = () => onChange({ card, about: null });
  return (
    <>
      <RatingSheet startup={card} visible={about === 'rating'} onClose={close} />
      <FundInterestSheet startup={card} visible={about === 'funding'} onClose={close} />
    </>
  );
}
