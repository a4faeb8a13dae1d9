import { screenOnDemand } from '@/components/onDemand';

export default screenOnDemand(() => import('@/features/defibrillators/screens'), 'DefibrillatorsScreen');
