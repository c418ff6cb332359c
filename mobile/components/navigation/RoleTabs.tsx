import { Tabs } from 'expo-router/js-tabs';
import { useUser } from '@/store/session';
import { mayOpenTab, TABS_BY_ROLE } from '@/utils/roleRoutes';
import { RedirectHome } from './RedirectHome';
import { TabBar } from './TabBar';

export function RoleTabs() {
  const { role } = useUser();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        mayOpenTab(role, route.name) ? children : <RedirectHome />
      }
      tabBar={(props) => <TabBar role={role} {...props} />}
    >
      {TABS_BY_ROLE[role].map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
