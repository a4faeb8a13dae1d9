export { ArrangeScreen as default } from '@/features/home/ArrangeScreen';
