import { screenOnDemand } from '@/components/onDemand';

export default screenOnDemand(() => import('@/features/officials/screens'), 'NotMeScreen');
