export { TownInfoScreen as default } from '@/features/town-info/TownInfoScreen';
