export { StartupThreadScreen as default } from '@/components/messages/ThreadScreens';
