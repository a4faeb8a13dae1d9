import type { Demo } from './demo';

export async function fillPlaces(_demo: Demo): Promise<void> {}
