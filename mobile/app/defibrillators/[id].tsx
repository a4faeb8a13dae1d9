export { DefibrillatorScreen as default } from '@/features/defibrillators/DefibrillatorScreen';
