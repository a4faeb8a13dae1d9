import type { Demo } from './demo';

export async function fillAlerts(_demo: Demo): Promise<void> {}
