import type { StartupCard } from '@founder-video/contract';
import { Button, type ButtonProps } from '@/components/ui';
import { useStance } from '@/hooks/useStance';
import { tick } from './tick';

interface FollowButtonProps extends Pick<ButtonProps, 'size' | 'className'> {
  startup: StartupCard;
  overVideo?: boolean;
}

export function FollowButton({ startup, overVideo, ...button }: FollowButtonProps) {
  const { stance, change } = useStance(startup);
  const { following } = stance;
  return (
    <Button
      label={following ? 'Following' : 'Follow'}
      accessibilityHint={`${following ? 'Unfollows' : 'Follows'} ${startup.name}`}
      icon={following ? 'checkmark' : 'add'}
      variant={overVideo ? 'overlay' : following ? 'secondary' : 'primary'}
      onPress={() => {
        tick();
        change({ kind: following ? 'unfollow' : 'follow' });
      }}
      {...button}
    />
  );
}
