import { countryName, OTHER_COUNTRIES, type Followers } from '@founder-video/contract';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { cn } from '@/design/cn';

export function CountryBars({ countries }: Pick<Followers, 'countries'>) {
  const largest = Math.max(...countries.map(({ count }) => count));
  return (
    <View role="list" aria-label="Followers by country" className="gap-4">
      {countries.map(({ country, count }) => {
        const isOther = country === OTHER_COUNTRIES;
        const name = isOther ? country : countryName(country);
        return (
          <View
            key={country}
            accessible
            role="listitem"
            aria-label={`${name}: ${count}`}
            className="flex-row items-center gap-3"
          >
            <View className="size-10 items-center justify-center rounded-xl bg-soft">
              {isOther ? (
                <Icon name="earth-outline" tone="muted" />
              ) : (
                <Text variant="small" weight="bold" allowFontScaling={false}>
                  {country}
                </Text>
              )}
            </View>
            <View className="flex-1 gap-1.5">
              <View className="flex-row justify-between gap-3">
                <Text variant="small" weight="semibold" className="shrink">
                  {name}
                </Text>
                <Text variant="small" weight="bold">
                  {count.toLocaleString('en')}
                </Text>
              </View>
              <View className="h-2 rounded-full bg-soft">
                <View
                  className={cn('h-2 min-w-2 rounded-full', isOther ? 'bg-muted' : 'bg-accent')}
                  style={{ width: `${(100 * count) / largest}%` }}
                />
              </View>
            </View>
          </View>
        );
      })}
    </View>
  );
}
