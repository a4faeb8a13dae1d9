import { screenOnDemand } from '@/components/onDemand';

export default screenOnDemand(() => import('@/features/privacy/PrivacyScreen'), 'PrivacyScreen');
