import type { ServerModule } from '../module';

export const alertsModule: ServerModule = {};
