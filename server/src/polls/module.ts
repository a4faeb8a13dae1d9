import type { ServerModule } from '../module';

export const pollsModule: ServerModule = {};
