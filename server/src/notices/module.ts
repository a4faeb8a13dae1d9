import type { ServerModule } from '../module';

export const noticesModule: ServerModule = {};
