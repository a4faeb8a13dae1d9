import { rm } from 'node:fs/promises';
import { buildServer } from './buildServer';
import { buildWeb } from './buildWeb';
import { fromRoot } from './expo';

await rm(fromRoot('server/dist'), { recursive: true, force: true });
await buildServer(fromRoot('server/dist'));
await buildWeb(fromRoot('server/dist/web'));
console.log('Built server/dist.');
