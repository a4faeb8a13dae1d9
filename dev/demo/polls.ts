import type { Demo } from './demo';

export async function fillPolls(_demo: Demo): Promise<void> {}
