import { screenOnDemand } from '@/components/onDemand';

export default screenOnDemand(() => import('@/features/canteen/CanteenScreen'), 'CanteenScreen');
