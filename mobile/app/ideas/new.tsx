export { ProposeScreen as default } from '@/features/ideas/ProposeScreen';
