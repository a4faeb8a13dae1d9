import type { ServerModule } from '../module';

export const privacyModule: ServerModule = {};
