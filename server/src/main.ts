import { fileURLToPath } from 'node:url';
import { createApp } from './app';
import { createLogger } from './log';
import { connect } from './production';
import { runProgram, stopSignal } from './program';
import { listen, runServer } from './server';
import { readSettings } from './settings';
import { createWebApp } from './web/webApp';

await runProgram(async () => {
  const settings = readSettings(process.env);
  const log = createLogger();
  const dependencies = await connect(settings, log);
  const sites = {
    api: createApp(dependencies),
    web: createWebApp(fileURLToPath(new URL('../web', import.meta.url))),
  };
  const stop = await runServer(await listen(settings.PORT, settings.HOST), sites, dependencies);
  log.info({ host: settings.HOST, port: settings.PORT }, 'listening');
  await stopSignal();
  await stop();
  log.info('stopped');
});
