import { EmptyState } from '@/components/ui';

/** What a founder whom staff have removed sees in place of the startup's screens. */
export function NoTeam() {
  return (
    <EmptyState
      icon="people-outline"
      title="You are no longer on a team"
      message="Your updates stay with the startup. You can still browse Discover."
    />
  );
}
