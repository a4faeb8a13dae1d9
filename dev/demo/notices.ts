import type { Demo } from './demo';

export async function fillNotices(_demo: Demo): Promise<void> {}
