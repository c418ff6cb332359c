import { Stack } from 'expo-router';
import { RedirectHome } from '@/components/navigation/RedirectHome';
import { useSession } from '@/store/session';

export default function SignedOutLayout() {
  const isSignedIn = useSession((session) => session.user !== null);
  return isSignedIn ? <RedirectHome /> : <Stack screenOptions={{ headerShown: false }} />;
}
