import type { Demo } from './demo';

export async function fillProcedures(_demo: Demo): Promise<void> {}
