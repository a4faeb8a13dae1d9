export { DefibrillatorsScreen as default } from '@/features/defibrillators/DefibrillatorsScreen';
