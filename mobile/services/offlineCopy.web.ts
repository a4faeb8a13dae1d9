/** Long enough for the first screen and its data to have the connection to themselves. */
const AFTER_FIRST_PAINT = 3000;

/** Has the service worker that the build wrote download the residents' screens, so that they open offline. */
export function keepAppOffline(): void {
  if (!('serviceWorker' in navigator)) return;
  // Without it the app still works online, so a refusal (private browsing, a full disk) needs no word.
  const register = (): void => void navigator.serviceWorker.register('/sw.js').catch(() => undefined);
  window.addEventListener('load', () => setTimeout(register, AFTER_FIRST_PAINT));
}
