import {
  countryName,
  SECTOR_LABELS,
  SECTORS,
  STAGE_LABELS,
  STAGES,
  type DiscoverFilters,
} from '@founder-video/contract';
import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { QueryState } from '@/components/data/QueryState';
import { Button, Chips, Sheet, Skeleton, SwitchRow, Text } from '@/components/ui';
import { useDiscoverCountries } from '@/hooks/discover';
import { NOT_SEEN_YET } from '@/utils/discoverFilters';

const SECTOR_OPTIONS = SECTORS.map((value) => ({ value, label: SECTOR_LABELS[value] }));
const STAGE_OPTIONS = STAGES.map((value) => ({ value, label: STAGE_LABELS[value] }));

const countryOptions = (codes: string[]) =>
  codes
    .map((value) => ({ value, label: countryName(value) }))
    .sort((a, b) => a.label.localeCompare(b.label));

function Group({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-1">
      <Text variant="small" weight="semibold" tone="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface FilterSheetProps {
  visible: boolean;
  filters: DiscoverFilters;
  onApply: (filters: DiscoverFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ visible, filters, onApply, onClose }: FilterSheetProps) {
  const countries = useDiscoverCountries(visible);
  const [changes, setChanges] = useState<DiscoverFilters>({});
  const chosen = { ...filters, ...changes };
  const change = (part: DiscoverFilters) => setChanges({ ...changes, ...part });

  function apply(applied: DiscoverFilters) {
    onApply(applied);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title="Filters"
      onClose={onClose}
      onClosed={() => setChanges({})}
      footer={
        <View className="flex-row gap-2">
          <Button label="Clear all" variant="secondary" onPress={() => apply({})} />
          <Button label="Show startups" className="flex-1" onPress={() => apply(chosen)} />
        </View>
      }
    >
      <SwitchRow
        icon="eye-off-outline"
        label={NOT_SEEN_YET}
        detail="What you watch is private."
        value={chosen.unseen === 'true'}
        onValueChange={(isOn) => change({ unseen: isOn ? 'true' : undefined })}
      />
      <Group title="Sector">
        <Chips
          label="Sector"
          options={SECTOR_OPTIONS}
          value={chosen.sector}
          onChange={(sector) => change({ sector })}
        />
      </Group>
      <Group title="Stage">
        <Chips
          label="Stage"
          options={STAGE_OPTIONS}
          value={chosen.stage}
          onChange={(stage) => change({ stage })}
        />
      </Group>
      <Group title="Country">
        {/* Room is kept, or the sheet would grow under a finger when the countries arrive. */}
        <View className="min-h-72">
          <QueryState query={countries} skeleton={<Skeleton className="h-32" />}>
            {({ countries: codes }) => (
              <Chips
                label="Country"
                options={countryOptions(codes)}
                value={chosen.country}
                onChange={(country) => change({ country })}
              />
            )}
          </QueryState>
        </View>
      </Group>
    </Sheet>
  );
}
