export { MessagesScreen as default } from '@/features/officials/screens';
