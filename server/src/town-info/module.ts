import type { ServerModule } from '../module';

export const townInfoModule: ServerModule = {};
