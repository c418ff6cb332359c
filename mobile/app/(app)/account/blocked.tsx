export { BlockedUsersScreen as default } from '@/components/safety/BlockedUsersScreen';
