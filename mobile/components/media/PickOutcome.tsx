import { Notice } from '@/components/ui';
import type { Attachments } from '@/hooks/useAttachments';
import { PermissionSheet } from './PermissionSheet';

/** Says why the last pick added less than was asked for. */
export function PickOutcome({ attachments }: { attachments: Attachments }) {
  const { refusals, denied, dismissDenial } = attachments;
  return (
    <>
      {refusals.length > 0 && (
        <Notice
          tone="danger"
          title={`${refusals.length === 1 ? 'A file was' : `${refusals.length} files were`} not added`}
        >
          {[...new Set(refusals)].join('\n')}
        </Notice>
      )}
      <PermissionSheet denied={denied} onClose={dismissDenial} />
    </>
  );
}
