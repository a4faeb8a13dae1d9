export { ServicesScreen as default } from '@/features/home/ServicesScreen';
