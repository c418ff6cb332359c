import { Redirect } from 'expo-router';
import { useReturnPath } from '@/store/returnPath';
import { useSession } from '@/store/session';
import { homeOf } from '@/utils/roleRoutes';

/** Goes to Welcome, to the link that was opened before sign-in, or to the role's first tab. */
export function RedirectHome() {
  const role = useSession((session) => session.user?.role);
  if (!role) return <Redirect href="/welcome" />;
  const { path } = useReturnPath.getState();
  return <Redirect href={path ?? homeOf(role)} withAnchor={path !== null} />;
}
