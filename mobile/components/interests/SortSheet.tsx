import { INTEREST_SORTS, type InterestSort } from '@founder-video/contract';
import { View } from 'react-native';
import { RadioRow, Sheet } from '@/components/ui';

export const SORTS: Record<InterestSort, { label: string; detail: string }> = {
  date: { label: 'Date', detail: 'Newest first' },
  name: { label: 'Name', detail: 'A to Z' },
  stars: { label: 'Stars', detail: 'Highest rating first' },
  level: { label: 'Level', detail: 'Strongest interest first' },
};

interface SortSheetProps {
  visible: boolean;
  onClose: () => void;
  sort: InterestSort;
  onChange: (sort: InterestSort) => void;
}

export function SortSheet({ sort, onChange, ...sheet }: SortSheetProps) {
  return (
    <Sheet title="Sort by" {...sheet}>
      <View role="radiogroup" aria-label="Sort by" className="gap-2">
        {INTEREST_SORTS.map((option) => (
          <RadioRow
            key={option}
            {...SORTS[option]}
            selected={option === sort}
            onPress={() => {
              onChange(option);
              sheet.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
