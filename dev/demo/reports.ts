import type { Demo } from './demo';

export async function fillReports(_demo: Demo): Promise<void> {}
