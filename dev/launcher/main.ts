import { once } from 'node:events';

import { buildWebPages } from '../../web/build/buildWebPages';
import { signInThroughOutbox } from '../demo/apiSession';
import { DEMO_DISPLAY_NAME, DEMO_EMAIL } from '../demo/demoAccount';
import { loadDemoGuardian } from '../demo/demoGuardian';
import { startDemoPals } from '../demo/demoPals';
import { loadDemoData } from '../demo/loadDemoData';
import { createServerControl } from '../simulator/serverControl';
import { createTileConfiguration } from '../simulator/developmentConfiguration';
import { buildDevelopmentServer } from './cargoBuild';
import { copyMapWorker, defineMetro } from './metro';
import { PLACES_FILE } from './paths';
import { checkPortIsFree } from './ports';
import { checkServerPrerequisites } from './prerequisites';
import { defineServer, defineTileServer } from './serviceDefinitions';
import { startService, type Service, type ServiceDefinition } from './services';
import { readLauncherSettings, type LauncherSettings } from './settings';
import { runProgram, SetupError } from './setupError';

function defineServices(settings: LauncherSettings, executable: string): ServiceDefinition[] {
  const { databaseUrl, host, ports } = settings;
  const listenHost = host === '127.0.0.1' ? host : '0.0.0.0';
  const publicUrl = `http://${host}:${ports.API_PORT}`;
  const tileUrl = `http://${host}:${ports.TILE_PORT}`;
  const { urlTemplates, attribution } = createTileConfiguration(tileUrl);
  return [
    defineServer({
      executable,
      databaseUrl,
      placesFile: PLACES_FILE,
      listenHost,
      port: ports.API_PORT,
      publicUrl,
      tileUrl,
      hasReelTiles: true,
    }),
    defineTileServer(listenHost, ports.TILE_PORT),
    defineMetro('browser', ports.BROWSER_PORT, {
      EXPO_PUBLIC_DEV_API_URL: `http://127.0.0.1:${ports.API_PORT}`,
      EXPO_PUBLIC_DEV_TILE_URL: `http://127.0.0.1:${ports.TILE_PORT}`,
    }),
    defineMetro('phone', ports.PHONE_PORT, {
      EXPO_PUBLIC_API_URL: publicUrl,
      EXPO_PUBLIC_TILE_ATTRIBUTION: attribution,
      EXPO_PUBLIC_TILE_URL_STANDARD: urlTemplates.standard.light,
      EXPO_PUBLIC_TILE_URL_STANDARD_DARK: urlTemplates.standard.dark ?? '',
      EXPO_PUBLIC_TILE_URL_TOPO: urlTemplates.topo.light,
      EXPO_PUBLIC_TILE_URL_TOPO_DARK: urlTemplates.topo.dark ?? '',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    }),
  ];
}

async function superviseServices(services: Service[], settings: LauncherSettings): Promise<void> {
  const { host, ports } = settings;
  const apiUrl = `http://127.0.0.1:${ports.API_PORT}`;
  await Promise.all(services.map((service) => service.waitUntilReady()));
  const demoSession = await signInThroughOutbox(apiUrl, DEMO_EMAIL, DEMO_DISPLAY_NAME);
  await loadDemoData(demoSession);
  await loadDemoGuardian(demoSession);
  await startDemoPals(apiUrl);

  console.log(`
Daymark is running. Ctrl-C stops it.

  App and simulator   http://localhost:${ports.BROWSER_PORT}
  Development build   http://${host}:${ports.PHONE_PORT}
  API                 http://${host}:${ports.API_PORT}
  Outbox              ${createServerControl(apiUrl).outboxPageUrl}
  Test login          ${DEMO_EMAIL}; its code appears beside the phone and in the outbox
`);
  const name = await Promise.race(services.map(({ exited, name }) => exited.then(() => name)));
  throw new SetupError(`The ${name} process exited; its output is above.`);
}

runProgram(async () => {
  const settings = readLauncherSettings();
  await checkServerPrerequisites();
  for (const [name, port] of Object.entries(settings.ports)) await checkPortIsFree(name, port);
  copyMapWorker();
  await buildWebPages();
  const definitions = defineServices(settings, buildDevelopmentServer());

  const services = definitions.map((definition) => startService(definition, console.log));
  try {
    await Promise.race([
      once(process, 'SIGINT'),
      once(process, 'SIGTERM'),
      superviseServices(services, settings),
    ]);
  } finally {
    await Promise.all(services.map((service) => service.stop()));
  }
});
