import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Belfry',
  slug: 'belfry',
  scheme: 'belfry',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production', default: false }, sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: '#0B6FB8' }],
  ],
};

export default config;
