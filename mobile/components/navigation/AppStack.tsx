import { Stack } from 'expo-router';
import { useUser } from '@/store/session';
import { mayOpenScreen } from '@/utils/roleRoutes';
import { RedirectHome } from './RedirectHome';

export function AppStack() {
  const { role } = useUser();
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        mayOpenScreen(role, route.name) ? children : <RedirectHome />
      }
    />
  );
}
