export { MyIdeasScreen as default } from '@/features/ideas/MyIdeasScreen';
