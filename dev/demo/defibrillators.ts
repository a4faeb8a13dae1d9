import type { Demo } from './demo';

export async function fillDefibrillators(_demo: Demo): Promise<void> {}
