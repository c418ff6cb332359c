import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { QueryState } from '@/components/data/QueryState';
import { Header, LinkedText, Screen, Text } from '@/components/ui';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { longDate } from '@/utils/dates';

const GONE = { title: 'This news is not available', message: 'The link may not be complete.' };

export function NewsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const news = useRouteQuery('getAnnouncement', { params: { id } });
  return (
    <Screen scroll header={<Header back title="Product news" />}>
      <QueryState query={news} gone={GONE}>
        {({ title, text, createdAt }) => (
          <>
            <View className="gap-1">
              <Text variant="title" aria-level={2}>
                {title}
              </Text>
              <Text variant="detail" tone="muted">
                {longDate(createdAt)}
              </Text>
            </View>
            <LinkedText tone="secondary">{text}</LinkedText>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
