import type { ServerModule } from '../module';

export const placesModule: ServerModule = {};
