import { LIMITS, WORDING } from '@founder-video/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { PagedList } from '@/components/data/PagedList';
import { EmptyState, IconButton, Screen, SearchBar } from '@/components/ui';
import { useStartupSearch } from '@/hooks/discover';
import { goBack } from '@/utils/navigation';
import { SearchResult } from './SearchResult';

const TYPING_PAUSE_MS = 200;

export function SearchScreen() {
  const [text, setText] = useState('');
  const [sought] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  const results = useStartupSearch(sought);

  return (
    <Screen
      header={
        <View className="flex-row items-center gap-1 py-2 pl-1 pr-4">
          <IconButton icon="chevron-back" label="Back" variant="plain" onPress={goBack} />
          <SearchBar
            autoFocus
            label="Search startups"
            value={text}
            onChangeText={setText}
            maxLength={LIMITS.search}
            className="flex-1"
          />
        </View>
      }
    >
      {results.items.length > 0 && <OfflineBanner />}
      <PagedList
        query={results}
        keyboardDismissMode="on-drag"
        // New results start at the top, wherever the old ones stood.
        key={results.items[0]?.id}
        renderItem={({ item }) => <SearchResult card={item} />}
        empty={
          sought ? (
            <EmptyState
              icon="search"
              title="No startups found"
              message="Try a startup's name, or a word for what it does."
              action={{ label: 'Show all startups', onPress: () => setText('') }}
            />
          ) : (
            <EmptyState icon="search" title={WORDING.noStartups} />
          )
        }
      />
    </Screen>
  );
}
