export { OfficialScreen as default } from '@/features/officials/screens';
