import { screenOnDemand } from '@/components/onDemand';

export default screenOnDemand(() => import('@/features/town-info/screens'), 'TownInfoScreen');
