import * as conversation from '../controllers/conversation.controller';
import { founders, investors, members } from '../middleware/access.middleware';
import { endpoint, type Endpoint } from './endpoint';

export const conversationEndpoints: Endpoint[] = [
  endpoint('listConversations', members, conversation.list),
  endpoint('getUnreadCount', members, conversation.countUnread),
  endpoint('getConversation', members, conversation.get),
  endpoint('getStartupThread', investors, conversation.getWithStartup),
  endpoint('getTeamChat', founders, conversation.getTeamChat),
  endpoint('listMessages', members, conversation.listMessages),
  endpoint('messageStartup', investors, conversation.sendToStartup, { limit: 'send' }),
  endpoint('sendMessage', members, conversation.send, { limit: 'send' }),
  endpoint('markConversationRead', members, conversation.markRead),
  endpoint('setNameRevealed', investors, conversation.reveal),
];
