import type { ServerModule } from '../module';

export const familyModule: ServerModule = {};
