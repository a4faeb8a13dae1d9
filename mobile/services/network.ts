import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** "Online" means that the town's server answers, so each call's outcome overrides what the system believes. */
export const reportReachable = (reachable: boolean): void => onlineManager.setOnline(reachable);

/** Tells React Query when the network comes and goes and when the app is in front. Returns how to stop. */
export function watchConnection(): () => void {
  // NetInfo would otherwise probe a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => reportReachable(isConnected !== false));
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetwork();
    appState.remove();
  };
}
