import {
  LIMITS,
  type Interest,
  type InterestList,
  type InterestSort,
} from '@founder-video/contract';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { LikedUpdates } from '@/components/feed/LikedUpdates';
import {
  Header,
  Icon,
  IconButton,
  Screen,
  SearchBar,
  SegmentedControl,
  Tap,
  Text,
} from '@/components/ui';
import { useSavedLists } from '@/hooks/useInterests';
import { useLikedUpdates } from '@/hooks/useUpdates';
import { EditSheet } from './EditSheet';
import { InterestRows } from './InterestRows';
import { SORTS, SortSheet } from './SortSheet';

const TYPING_PAUSE_MS = 200;

const SEGMENTS = [
  { value: 'following', label: 'Following' },
  { value: 'rated', label: 'Rated' },
  { value: 'funding', label: "I'd fund this" },
  { value: 'liked', label: 'Liked updates' },
] as const;
type Segment = (typeof SEGMENTS)[number]['value'];

/** Says what the date on each row is the date of. */
const BY_DATE: Record<InterestList, string> = {
  following: 'By date followed',
  rated: 'By date rated',
  funding: 'By date of your last change',
  noted: 'By date written',
  all: 'Newest first',
};

const SCOPES: Partial<Record<InterestList, string>> = { noted: 'Your notes', all: 'All interests' };

const captionOf = (list: InterestList, sort: InterestSort) =>
  [SCOPES[list], sort === 'date' ? BY_DATE[list] : SORTS[sort].detail].filter(Boolean).join(' · ');

function SavedLists() {
  useSavedLists();
  useLikedUpdates();
  return null;
}

function ListCaption({ caption, onOpenNotes }: { caption: string; onOpenNotes?: () => void }) {
  return (
    <View className="-mb-2 min-h-11 flex-row items-center justify-between gap-3 px-4">
      <Text variant="detail" tone="muted" className="shrink">
        {caption}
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

  // A search spans every segment. Until something is typed it lists the notes, which have none.
  const [settledText] = useDebounce(search?.text.trim() ?? '', TYPING_PAUSE_MS);
  const q = search?.text ? settledText : '';
  const list = !search ? segment : q === '' ? 'noted' : 'all';

  return (
    <Screen
      tab
      header={
        <Header
          title="My interests"
          subtitle={
            <View className="flex-row items-center gap-1">
              <Icon name="lock-closed" size={11} tone="muted" />
              <Text variant="detail" tone="muted">
                Private to you
              </Text>
            </View>
          }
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
            label="Search names and notes"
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
        <LikedUpdates />
      ) : (
        <InterestRows
          key={`${search ? 'search' : list} ${sort}`}
          list={list}
          sort={sort}
          q={q}
          onEdit={edit}
          heading={
            <ListCaption
              caption={captionOf(list, sort)}
              onOpenNotes={search ? undefined : () => setSearch({ text: '', autoFocus: false })}
            />
          }
        />
      )}
      <SortSheet visible={sheet === 'sort'} onClose={closeSheet} sort={sort} onChange={setSort} />
      {edited && <EditSheet row={edited} visible={sheet === 'edit'} onClose={closeSheet} />}
    </Screen>
  );
}
