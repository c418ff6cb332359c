import { countryName } from '@founder-video/contract';
import { useState } from 'react';
import { FlatList, Keyboard, useWindowDimensions } from 'react-native';
import { searchCountries } from '@/utils/countrySearch';
import { EmptyState } from './EmptyState';
import { PickerField, type FieldProps } from './Field';
import { Icon } from './Icon';
import { SearchBar } from './SearchBar';
import { Sheet } from './Sheet';
import { Tap } from './Tap';
import { Text } from './Text';

interface CountryPickerProps extends FieldProps {
  /** An ISO code. */
  value: string | null | undefined;
  onChange: (code: string) => void;
  placeholder?: string;
}

export function CountryPicker({
  value,
  onChange,
  placeholder = 'Choose a country',
  ...field
}: CountryPickerProps) {
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const { height } = useWindowDimensions();

  function choose(code: string) {
    onChange(code);
    setOpen(false);
  }

  return (
    <>
      <PickerField
        {...field}
        icon="chevron-down"
        text={value ? countryName(value) : undefined}
        placeholder={placeholder}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <Sheet
        visible={open}
        onClose={() => setOpen(false)}
        onClosed={() => setSearch('')}
        title="Choose a country"
        scroll={false}
      >
        <SearchBar label="Search countries" value={search} onChangeText={setSearch} />
        <FlatList
          data={searchCountries(search)}
          keyExtractor={({ code }) => code}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={14}
          windowSize={5}
          style={{ height: height * 0.6 }}
          ListEmptyComponent={
            <EmptyState
              icon="earth-outline"
              title="No country matches"
              message="Try its name in English, or its two-letter code."
            />
          }
          renderItem={({ item: { code, name } }) => (
            <Tap
              aria-label={name}
              onPress={() => choose(code)}
              className="min-h-12 flex-row items-center gap-3 border-b border-line/60 py-2"
            >
              <Text tone={code === value ? 'accent' : 'ink'} className="flex-1">
                {name}
              </Text>
              {code === value && <Icon name="checkmark" tone="accent" />}
            </Tap>
          )}
        />
      </Sheet>
    </>
  );
}
