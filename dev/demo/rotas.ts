import type { Demo } from './demo';

export async function fillRotas(_demo: Demo): Promise<void> {}
