import { Platform } from 'react-native';
import { mount } from './mount';
import { createCrashReporter } from './services/crashes/bugsnag';
import { createMapSurface } from './services/googleMaps';
import { pushGateway } from './services/notifications/pushGateway';
import { receivePush } from './services/notifications/receivePush';
import { keepAppOffline } from './services/offlineCopy';

mount({
  // The server serves the web app itself; a phone build is told its address.
  serverUrl: Platform.OS === 'web' ? window.location.origin : (process.env.EXPO_PUBLIC_SERVER_URL ?? ''),
  reportCrash: createCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_KEY),
  push: pushGateway,
  receivePush,
  mapSurface: createMapSurface(
    Platform.select({
      ios: process.env.EXPO_PUBLIC_MAPS_IOS_KEY,
      android: process.env.EXPO_PUBLIC_MAPS_ANDROID_KEY,
      web: process.env.EXPO_PUBLIC_MAPS_WEB_KEY,
    }),
    process.env.EXPO_PUBLIC_MAPS_WEB_MAP_ID,
  ),
});
if (!__DEV__) keepAppOffline();
