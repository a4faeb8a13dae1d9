import type { ServerModule } from '../module';

export const documentsModule: ServerModule = {};
