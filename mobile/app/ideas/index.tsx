export { IdeasScreen as default } from '@/features/ideas/IdeasScreen';
