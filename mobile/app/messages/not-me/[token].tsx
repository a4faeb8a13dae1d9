export { NotMeScreen as default } from '@/features/officials/screens';
