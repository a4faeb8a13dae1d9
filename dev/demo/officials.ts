import type { Demo } from './demo';

export async function fillOfficials(_demo: Demo): Promise<void> {}
