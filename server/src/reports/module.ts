import type { ServerModule } from '../module';

export const reportsModule: ServerModule = {};
