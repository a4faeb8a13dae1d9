import type { ExpoConfig } from 'expo/config';
import english from './locales/en.json';

const {
  APP_NAME = 'Belfry',
  IOS_BUNDLE_ID,
  ANDROID_PACKAGE,
  GOOGLE_SERVICES_JSON,
  EAS_PROJECT_ID,
  EAS_BUILD_PROFILE = 'development',
  EXPO_PUBLIC_SERVER_URL,
  EXPO_PUBLIC_MAPS_IOS_KEY,
  EXPO_PUBLIC_MAPS_ANDROID_KEY,
} = process.env;

if (EAS_BUILD_PROFILE !== 'development') {
  const unset = Object.entries({ IOS_BUNDLE_ID, ANDROID_PACKAGE, EXPO_PUBLIC_SERVER_URL }).find(
    ([, value]) => !value,
  );
  if (unset) throw new Error(`${unset[0]} is not set.`);
}

const BLUE = '#0B6FB8';
const MARK = './assets/mark.png';
/** From android/app. Expo has Gradle configure on demand, and notifee then declares this repository too late. */
const NOTIFEE_LIBRARIES = '../../../node_modules/@notifee/react-native/android/libs';
/** Links to this host open the app. The server publishes the other half of the agreement. */
const host = EXPO_PUBLIC_SERVER_URL && new URL(EXPO_PUBLIC_SERVER_URL).hostname;

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'belfry',
  scheme: 'belfry',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', fr: './locales/fr.json' },
  ios: {
    bundleIdentifier: IOS_BUNDLE_ID,
    supportsTablet: true,
    associatedDomains: host ? [`applinks:${host}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: ANDROID_PACKAGE,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: BLUE },
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'ACCESS_BACKGROUND_LOCATION'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: host
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host }],
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_LIBRARIES] } }],
    ['expo-splash-screen', { image: MARK, imageWidth: 200, backgroundColor: BLUE }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-notifications', { icon: MARK, color: BLUE }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: EXPO_PUBLIC_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: EXPO_PUBLIC_MAPS_ANDROID_KEY,
      },
    ],
  ],
  extra: { eas: { projectId: EAS_PROJECT_ID } },
};

export default config;
