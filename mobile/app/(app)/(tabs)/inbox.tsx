export { ConversationsScreen as default } from '@/components/messages/ConversationsScreen';
