import { AppStack } from '@/components/navigation/AppStack';
import { RequireSignIn } from '@/components/navigation/RequireSignIn';
import { AccountProvider } from '@/providers/AccountProvider';

/** A screen opened by a link has the tabs beneath it to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  return (
    <RequireSignIn>
      <AccountProvider>
        <AppStack />
      </AccountProvider>
    </RequireSignIn>
  );
}
