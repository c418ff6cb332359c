import type { Thread } from '@founder-video/contract';
import { Avatar } from '@/components/ui';
import { absoluteUrl } from '@/services/serverAddress';
import { useUser } from '@/store/session';

interface ThreadAvatarProps {
  thread: Pick<Thread, 'kind' | 'title' | 'posterUrl' | 'nameRevealed'>;
  size: number;
}

/** Every anonymous investor looks the same: a colour of their own would tell them apart. */
export function ThreadAvatar({ thread, size }: ThreadAvatarProps) {
  const isFounder = useUser().role === 'founder';
  const founderSees =
    thread.kind === 'founder_team' ? 'shield-checkmark-outline' : 'person-outline';
  return (
    <Avatar
      size={size}
      uri={thread.posterUrl && absoluteUrl(thread.posterUrl)}
      name={!isFounder || thread.nameRevealed ? thread.title : null}
      icon={isFounder ? founderSees : 'rocket-outline'}
    />
  );
}
