import { useEffect } from 'react';
import { useUser } from '@/store/session';

/** Uploads carry on from the app's start. Investors upload nothing, and never load that code. */
export function useRestoredUploads(): void {
  const { id, role } = useUser();
  useEffect(() => {
    if (role === 'investor') return;
    import('@/services/attachments')
      .then(({ restoreAttachments }) => restoreAttachments(id))
      // Offline on the web the code cannot load; opening the draft resumes its uploads too.
      .catch(() => {});
  }, [id, role]);
}
