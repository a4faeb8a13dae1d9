import { screenOnDemand } from '@/components/onDemand';

export default screenOnDemand(() => import('@/features/requests/screens'), 'MyRequestScreen');
