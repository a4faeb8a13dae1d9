export { UpdatesScreen as default } from '@/features/alerts/UpdatesScreen';
