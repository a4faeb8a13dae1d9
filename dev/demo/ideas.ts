import type { Demo } from './demo';

export async function fillIdeas(_demo: Demo): Promise<void> {}
