import type { ServerModule } from '../module';

export const importsModule: ServerModule = {};
