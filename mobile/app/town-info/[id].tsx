export { InfoPageScreen as default } from '@/features/town-info/InfoPageScreen';
