import { screenOnDemand } from '@/components/onDemand';

export default screenOnDemand(() => import('@/features/polls/screens'), 'PollScreen');
