import type { ServerModule } from '../module';

export const proceduresModule: ServerModule = {};
