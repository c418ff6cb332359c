import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { PropsWithChildren } from 'react';
import { RemovalNotices } from '@/components/moderation/RemovalNotices';
import { PushListener } from '@/components/settings/PushListener';
import { SuspendedScreen } from '@/components/settings/SuspendedScreen';
import { useConnection } from '@/hooks/useConnection';
import { useRestoredUploads } from '@/hooks/useRestoredUploads';
import '@/services/conversationSync';
import { queryClient } from '@/services/queryClient';
import { savedCacheOptions } from '@/services/savedCache';
import '@/services/updateSync';
import { useUser } from '@/store/session';

/** What runs for as long as one account is signed in. */
export function AccountProvider({ children }: PropsWithChildren) {
  const user = useUser();
  useConnection();
  useRestoredUploads();

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={savedCacheOptions(user)}>
      {user.status === 'suspended' ? <SuspendedScreen /> : children}
      {user.status === 'active' && <PushListener />}
      {user.status === 'active' && <RemovalNotices />}
    </PersistQueryClientProvider>
  );
}
