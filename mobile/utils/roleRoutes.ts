import type { Role } from '@founder-video/contract';

/** Each role's tabs, in order. The first is its home. */
export const TABS_BY_ROLE = {
  investor: ['discover', 'feed', 'messages', 'interests', 'settings'],
  founder: ['updates', 'messages', 'followers', 'settings'],
  staff: ['review', 'reports', 'inbox', 'settings'],
} as const satisfies Record<Role, readonly string[]>;

export type TabName = (typeof TABS_BY_ROLE)[Role][number];

/** Screens that belong to one role, by route name or folder. Any other screen is open to all. */
const OWNER_BY_SCREEN: Record<string, Role> = {
  'startups/[id]/message': 'investor',
  compose: 'founder',
  approval: 'founder',
  'team-chat': 'founder',
  staff: 'staff',
};

export function homeOf(role: Role): string {
  return `/${TABS_BY_ROLE[role][0]}`;
}

export function mayOpenTab(role: Role, name: string): boolean {
  // Founders and staff have no Discover tab, but open it from their first tab's header.
  return name === 'discover' || TABS_BY_ROLE[role].some((tab) => tab === name);
}

export function mayOpenScreen(role: Role, name: string): boolean {
  return Object.entries(OWNER_BY_SCREEN).every(
    ([screen, owner]) => owner === role || (name !== screen && !name.startsWith(`${screen}/`)),
  );
}
