export { StaffScreen as default } from '@/features/console/StaffScreen';
