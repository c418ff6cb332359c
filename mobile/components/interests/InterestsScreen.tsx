import { LIMITS, type Interest, type InterestSort } from '@founder-video/contract';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { LikedUpdates } from '@/components/feed/LikedUpdates';
import { Header, IconButton, Screen, SearchBar, SegmentedControl } from '@/components/ui';
import { useSavedLists } from '@/hooks/useInterests';
import { useLikedUpdates } from '@/hooks/useUpdates';
import { EditSheet } from './EditSheet';
import { InterestRows } from './InterestRows';
import { SortSheet } from './SortSheet';

const TYPING_PAUSE_MS = 200;

const SEGMENTS = [
  { value: 'following', label: 'Following' },
  { value: 'rated', label: 'Rated' },
  { value: 'funding', label: "I'd fund this" },
  { value: 'liked', label: 'Liked updates' },
] as const;
type Segment = (typeof SEGMENTS)[number]['value'];

/** Keeps every segment on the phone, so that one never opened is still there offline. */
function SavedLists() {
  useSavedLists();
  useLikedUpdates();
  return null;
}

export function InterestsScreen() {
  const [segment, setSegment] = useState<Segment>('following');
  const [sort, setSort] = useState<InterestSort>('date');
  const [search, setSearch] = useState<{ text: string; autoFocus: boolean }>();
  const [sheet, setSheet] = useState<'sort' | 'edit'>();
  const [edited, setEdited] = useState<Interest>();
  const closeSheet = () => setSheet(undefined);
  const edit = useCallback((row: Interest) => {
    setEdited(row);
    setSheet('edit');
  }, []);

  // A search spans every segment of startups. Until something is typed it lists the notes, which have none.
  const [settledText] = useDebounce(search?.text.trim() ?? '', TYPING_PAUSE_MS);
  const q = search?.text ? settledText : '';
  const list = !search || segment === 'liked' ? segment : q === '' ? 'noted' : 'all';

  return (
    <Screen
      tab
      header={
        <Header
          title="My interests"
          subtitle="Private to you"
          subtitleIcon="lock-closed"
          actions={
            <>
              <IconButton
                icon={search ? 'close' : 'search'}
                label={search ? 'Close search' : 'Search'}
                onPress={() => setSearch(search ? undefined : { text: '', autoFocus: true })}
              />
              <IconButton
                icon="swap-vertical"
                label="Sort"
                tone={sort === 'date' ? 'ink' : 'accent'}
                disabled={list === 'liked'}
                onPress={() => setSheet('sort')}
              />
            </>
          }
        />
      }
    >
      <SavedLists />
      <OfflineBanner />
      <View className="px-4 pt-1">
        {search ? (
          <SearchBar
            label={list === 'liked' ? 'Search liked updates' : 'Search names and notes'}
            autoFocus={search.autoFocus}
            maxLength={LIMITS.search}
            value={search.text}
            onChangeText={(text) => setSearch({ ...search, text })}
          />
        ) : (
          <SegmentedControl
            label="My interests"
            options={SEGMENTS}
            value={segment}
            onChange={setSegment}
          />
        )}
      </View>
      {list === 'liked' ? (
        <LikedUpdates q={q} />
      ) : (
        <InterestRows
          key={`${search ? 'search' : list} ${sort}`}
          list={list}
          sort={sort}
          q={q}
          onEdit={edit}
          onOpenNotes={search ? undefined : () => setSearch({ text: '', autoFocus: false })}
        />
      )}
      <SortSheet visible={sheet === 'sort'} onClose={closeSheet} sort={sort} onChange={setSort} />
      {edited && <EditSheet row={edited} visible={sheet === 'edit'} onClose={closeSheet} />}
    </Screen>
  );
}
