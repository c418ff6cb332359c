import { countryName } from '@founder-video/contract';
import { Fragment, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { QueryState } from '@/components/data/QueryState';
import {
  Card,
  Divider,
  Header,
  Icon,
  Screen,
  Skeleton,
  Text,
  type IconName,
} from '@/components/ui';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { privacyFacts } from './privacyFacts';

function Topic({ icon, title, children }: PropsWithChildren<{ icon: IconName; title: string }>) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <Icon name={icon} tone="accent" size={22} />
        <Text variant="heading" className="flex-1">
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

export function PrivacyScreen() {
  const about = useRouteQuery('about', undefined, { saved: true });
  return (
    <Screen scroll header={<Header back title="Privacy" />}>
      <Text variant="title" aria-level={2} className="py-2">
        A founder never learns who you are unless you tell them.
      </Text>
      {privacyFacts.map(({ facts, ...topic }) => (
        <Topic key={topic.title} {...topic}>
          {facts.map((fact, index) => (
            <Fragment key={fact}>
              {index > 0 && <Divider />}
              <Text variant="small" tone="secondary">
                {fact}
              </Text>
            </Fragment>
          ))}
        </Topic>
      ))}
      <Topic icon="mail-outline" title="Who runs this service">
        <QueryState query={about} skeleton={<Skeleton className="h-5 w-3/5" />}>
          {({ operatorContact, storageCountry }) => (
            <>
              <Text selectable>{operatorContact}</Text>
              {storageCountry ? (
                <Text variant="small" tone="secondary">
                  {`Your data is stored in the EU (${countryName(storageCountry)}).`}
                </Text>
              ) : null}
            </>
          )}
        </QueryState>
      </Topic>
    </Screen>
  );
}
