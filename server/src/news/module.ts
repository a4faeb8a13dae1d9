import type { ServerModule } from '../module';

export const newsModule: ServerModule = {};
