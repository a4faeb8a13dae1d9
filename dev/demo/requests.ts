import type { Demo } from './demo';

export async function fillRequests(_demo: Demo): Promise<void> {}
