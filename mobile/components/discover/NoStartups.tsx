import { WORDING, type DiscoverFilters } from '@founder-video/contract';
import { EmptyState } from '@/components/ui';
import { filterLabels } from '@/utils/discoverFilters';

interface NoStartupsProps {
  filters: DiscoverFilters;
  onClearFilters: () => void;
  onRefresh: () => void;
}

export function NoStartups({ filters, onClearFilters, onRefresh }: NoStartupsProps) {
  if (filterLabels(filters).length === 0) {
    return (
      <EmptyState
        icon="play-circle-outline"
        title={WORDING.noStartups}
        message="A startup appears here once its founders have approved its profile."
        action={{ label: 'Check again', onPress: onRefresh }}
      />
    );
  }
  return (
    <EmptyState
      icon="options-outline"
      title={filters.unseen ? 'Nothing new to see' : 'No startups match'}
      message="Try fewer filters, or go back to all startups."
      action={{ label: 'Show all startups', onPress: onClearFilters }}
    />
  );
}
