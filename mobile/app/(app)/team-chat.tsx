export { TeamChatScreen as default } from '@/components/messages/ThreadScreens';
