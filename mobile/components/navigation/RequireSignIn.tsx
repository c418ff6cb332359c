import { Redirect, router, useUnstableGlobalHref } from 'expo-router';
import { Fragment, useEffect, useState, type PropsWithChildren } from 'react';
import { useReturnPath } from '@/store/returnPath';
import { useSession } from '@/store/session';

/** Sends a signed-out visitor to Welcome, and after sign-in to the link that they came for. */
export function RequireSignIn({ children }: PropsWithChildren) {
  const accountId = useSession((session) => session.user?.id);
  const href = useUnstableGlobalHref();
  // The screen on which someone signs out is not where the next person should start.
  const [wantedPath] = useState(accountId ? null : href);

  useEffect(() => {
    const { path: rememberedPath } = useReturnPath.getState();
    useReturnPath.setState({ path: wantedPath });
    // It opens over the first tab, which Back then leads to.
    if (!wantedPath && rememberedPath) router.navigate(rememberedPath);
  }, [wantedPath]);

  return accountId ? <Fragment key={accountId}>{children}</Fragment> : <Redirect href="/welcome" />;
}
