export { OfficialsScreen as default } from '@/features/officials/screens';
