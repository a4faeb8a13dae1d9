import Constants from 'expo-constants';
import { Platform } from 'react-native';

// `npm run dev` runs the server beside Metro, on a port of its own. Browser tests serve both from one.
const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
const host = Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

export const serverUrl = port ? `http://${host}:${port}` : window.location.origin;
