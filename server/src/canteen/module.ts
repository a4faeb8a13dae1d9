import type { ServerModule } from '../module';

export const canteenModule: ServerModule = {};
