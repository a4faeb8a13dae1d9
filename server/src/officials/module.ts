import type { ServerModule } from '../module';

export const officialsModule: ServerModule = {};
