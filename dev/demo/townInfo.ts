import type { Demo } from './demo';

export async function fillTownInfo(_demo: Demo): Promise<void> {}
