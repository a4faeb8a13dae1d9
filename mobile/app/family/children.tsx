import { screenOnDemand } from '@/components/onDemand';

export default screenOnDemand(() => import('@/features/family/screens'), 'ChildrenTab');
