import type { ServerModule } from '../module';

export const requestsModule: ServerModule = {};
