import type { Demo } from './demo';

export async function fillCanteen(_demo: Demo): Promise<void> {}
