import type { Demo } from './demo';

export async function fillNumbers(_demo: Demo): Promise<void> {}
