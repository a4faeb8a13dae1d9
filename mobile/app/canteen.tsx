export { CanteenScreen as default } from '@/features/canteen/CanteenScreen';
