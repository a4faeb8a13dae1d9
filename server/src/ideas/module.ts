import type { ServerModule } from '../module';

export const ideasModule: ServerModule = {};
