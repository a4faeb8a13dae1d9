export { AnswerScreen } from './answer/AnswerScreen';
export { OfficialScreen } from './directory/OfficialScreen';
export { OfficialsScreen } from './directory/OfficialsScreen';
export { ConversationScreen } from './messages/ConversationScreen';
export { NotMeScreen, OpenLinkScreen } from './messages/LinkScreens';
export { MessagesScreen } from './messages/MessagesScreen';
