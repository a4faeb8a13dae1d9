import { screenOnDemand } from '@/components/onDemand';

export default screenOnDemand(() => import('@/features/procedures/screens'), 'ProceduresScreen');
