import type { ServerModule } from '../module';

export const defibrillatorsModule: ServerModule = {};
