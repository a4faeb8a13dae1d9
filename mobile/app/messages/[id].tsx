export { ConversationScreen as default } from '@/features/officials/screens';
