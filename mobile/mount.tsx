import '@expo/metro-runtime';
import './services/zodWithoutEval';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { provideServices, type Services } from './services/services';

const routes = require.context('./app', true, /\.tsx$/);

function App(): ReactNode {
  return <ExpoRoot context={routes} />;
}

/** Starts the app with the services that its entry point hands in. */
export function mount(services: Services): void {
  provideServices(services);
  registerRootComponent(App);
}
