import { screenOnDemand } from '@/components/onDemand';

export default screenOnDemand(() => import('@/features/events/screens'), 'EventScreen');
