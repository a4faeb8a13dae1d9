import { Platform } from 'react-native';
import { mount } from './mount';
import { createCrashReporter } from './services/bugsnag';

mount({
  // The server serves the web app itself; a phone build is told its address.
  serverUrl: Platform.OS === 'web' ? window.location.origin : (process.env.EXPO_PUBLIC_SERVER_URL ?? ''),
  reportCrash: createCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_KEY),
});
