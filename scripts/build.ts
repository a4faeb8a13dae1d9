import { rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { buildServer } from './buildServer';
import { buildWeb } from './buildWeb';
import { fromRoot } from './expo';

const remove = (folder: string): Promise<void> => rm(folder, { recursive: true, force: true });

// A running server reads the web app from dist, which is therefore replaced only by a finished build.
const [unfinished, dist] = [fromRoot('server/.cache'), fromRoot('server/dist')];
await remove(unfinished);
await buildServer(unfinished);
await buildWeb(join(unfinished, 'web'));
await remove(dist);
await rename(unfinished, dist);
console.log('Built server/dist.');
