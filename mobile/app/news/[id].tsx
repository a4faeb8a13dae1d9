import { screenOnDemand } from '@/components/onDemand';

export default screenOnDemand(() => import('@/features/news/screens'), 'NewsItemScreen');
