import Toast from 'react-native-toast-message';
import { toApiError } from './apiError';

export const showDone = (text: string): void => Toast.show({ type: 'success', text1: text });

export const showProblem = (text: string): void =>
  Toast.show({ type: 'error', text1: text, visibilityTime: 8000 });

export const showFailure = (error: unknown): void => showProblem(toApiError(error).message);
