export { MyRequestScreen as default } from '@/features/requests/MyRequestScreen';
