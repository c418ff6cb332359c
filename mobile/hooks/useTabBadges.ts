import type { TabName } from '@/utils/roleRoutes';

/** The counts on the tab bar. */
export function useTabBadges(): Partial<Record<TabName, number>> {
  return {};
}
