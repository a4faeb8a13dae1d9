export { DefibrillatorScreen } from './DefibrillatorScreen';
export { DefibrillatorsScreen } from './DefibrillatorsScreen';
