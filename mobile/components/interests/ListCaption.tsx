import type { InterestList, InterestSort } from '@founder-video/contract';
import { View } from 'react-native';
import { Icon, Tap, Text } from '@/components/ui';
import { SORTS } from './SortSheet';

/** Says what the date on each row is the date of. */
const BY_DATE: Record<InterestList, string> = {
  following: 'By date followed',
  rated: 'By date rated',
  funding: 'By date of your last change',
  noted: 'By date written',
  all: 'Newest first',
};

const SCOPES: Partial<Record<InterestList, string>> = { noted: 'Your notes', all: 'All interests' };

interface ListCaptionProps {
  list: InterestList;
  /** Left out while there are no rows to be in any order. */
  sort?: InterestSort;
  onOpenNotes?: () => void;
}

export function ListCaption({ list, sort, onOpenNotes }: ListCaptionProps) {
  const order = sort === 'date' ? BY_DATE[list] : sort && SORTS[sort].detail;
  return (
    <View className="-mb-2 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4">
      <Text variant="detail" tone="muted" className="max-w-full">
        {[SCOPES[list], order].filter(Boolean).join(' · ')}
      </Text>
      {onOpenNotes && (
        <Tap
          aria-label="Your notes"
          onPress={onOpenNotes}
          className="min-h-11 flex-row items-center gap-1"
        >
          <Icon name="create-outline" size={15} tone="accent" />
          <Text variant="detail" weight="semibold" tone="accent" className="text-[13px]">
            Your notes
          </Text>
        </Tap>
      )}
    </View>
  );
}
