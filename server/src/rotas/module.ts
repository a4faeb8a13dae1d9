import type { ServerModule } from '../module';

export const rotasModule: ServerModule = {};
