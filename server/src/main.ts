import { fileURLToPath } from 'node:url';
import { Hono } from 'hono';
import { createApp } from './app';
import { createLogger } from './log';
import { connect } from './production';
import { runProgram, stopSignal, surviveUnhandledRejections } from './program';
import { listen, runServer } from './server';
import { readSettings } from './settings';
import { createAppLinks } from './web/appLinks';
import { createWebApp } from './web/webApp';

const WEB_APP = fileURLToPath(new URL('../web', import.meta.url));

await runProgram(async () => {
  const settings = readSettings(process.env);
  const log = createLogger();
  surviveUnhandledRejections(log);
  const dependencies = await connect(settings, log);
  const sites = {
    api: createApp(dependencies),
    web: new Hono()
      .route('/', createAppLinks(settings))
      .route('/', createWebApp(WEB_APP, Boolean(settings.EXPO_PUBLIC_MAPS_WEB_KEY))),
  };
  const stop = await runServer(await listen(settings.PORT, settings.HOST), sites, dependencies);
  log.info({ host: settings.HOST, port: settings.PORT }, 'listening');
  await stopSignal();
  await stop();
  log.info('stopped');
});
