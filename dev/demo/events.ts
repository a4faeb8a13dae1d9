import type { Demo } from './demo';

export async function fillEvents(_demo: Demo): Promise<void> {}
