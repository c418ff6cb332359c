import { Redirect } from 'expo-router';
import { useSession } from '@/store/session';
import { homeOf } from '@/utils/roleRoutes';

export function RedirectHome() {
  const role = useSession((session) => session.user?.role);
  return <Redirect href={role ? homeOf(role) : '/welcome'} />;
}
