import { screenOnDemand } from '@/components/onDemand';

export default screenOnDemand(() => import('@/features/reports/screens'), 'MyReportsScreen');
