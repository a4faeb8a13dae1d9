import { screenOnDemand } from '@/components/onDemand';

export default screenOnDemand(() => import('@/features/ideas/screens'), 'ProposeScreen');
