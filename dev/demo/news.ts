import type { Demo } from './demo';

export async function fillNews(_demo: Demo): Promise<void> {}
