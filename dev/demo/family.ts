import type { Demo } from './demo';

export async function fillFamily(_demo: Demo): Promise<void> {}
