import { screenOnDemand } from '@/components/onDemand';

export default screenOnDemand(() => import('@/features/numbers/NumbersScreen'), 'NumbersScreen');
