import type { Demo } from './demo';

export async function fillDocuments(_demo: Demo): Promise<void> {}
