import { mkdir, mkdtemp, rename, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  getServerExecutable,
  startReleaseServer,
  type ReleaseServer,
} from '../../bench/stack/releaseServer';
import {
  startSmtpListener,
  type ReceivedMessage,
  type SmtpListener,
} from '../../bench/stack/smtpListener';
import { createFailoverClient, type FailoverClient } from './failoverClient';
import { createPostgresCluster, type PostgresCluster } from './postgresCluster';

/** In order of recovery: a server does not start without its database. */
export const COMPONENT_NAMES = ['postgres', 'smtp', 'media', 'serverA', 'serverB'] as const;

export type ComponentName = (typeof COMPONENT_NAMES)[number];

export interface Component {
  injectFault(): Promise<void>;
  recover(): Promise<void>;
}

export interface Deployment {
  components: Record<ComponentName, Component>;
  database: PostgresCluster;
  /** For temporary files. */
  directory: string;
  http: FailoverClient;
  listMessages(): ReceivedMessage[];
  listLogLines(): string[];
}

interface Restartable<Instance> extends Component {
  /** Every instance that has run, oldest first. */
  instances: Instance[];
}

/** `start` receives the first instance, so that its successors can listen on the same port. */
async function startRestartable<Instance extends { stop(signal: 'SIGKILL'): Promise<void> }>(
  start: (first?: Instance) => Promise<Instance>,
): Promise<Restartable<Instance>> {
  const instances = [await start()];
  return {
    instances,
    injectFault: async () => instances.at(-1)?.stop('SIGKILL'),
    recover: async () => void instances.push(await start(instances[0])),
  };
}

/** Root ignores file modes, so the fault points `linkPath` at a regular file instead. */
async function createMediaComponent(linkPath: string): Promise<Component> {
  const [directoryPath, filePath] = [`${linkPath}.directory`, `${linkPath}.file`];
  await mkdir(directoryPath);
  await writeFile(filePath, '');
  await symlink(directoryPath, linkPath);
  async function replaceLink(target: string): Promise<void> {
    await symlink(target, `${linkPath}.next`);
    await rename(`${linkPath}.next`, linkPath);
  }
  return { injectFault: () => replaceLink(filePath), recover: () => replaceLink(directoryPath) };
}

/** Runs `operation` against two servers that share a database, an SMTP relay and their media. */
export async function withDeployment(
  operation: (deployment: Deployment) => Promise<void>,
): Promise<void> {
  const disposers: (() => unknown)[] = [];
  try {
    const directory = await mkdtemp(path.join(tmpdir(), 'daymark-faults-'));
    disposers.push(() => rm(directory, { recursive: true, maxRetries: 5 }));
    const mediaDirectory = path.join(directory, 'media');
    const media = await createMediaComponent(mediaDirectory);
    const database = await createPostgresCluster();
    disposers.push(database.drop);
    const smtp = await startRestartable<SmtpListener>((first) => startSmtpListener(first?.port));
    disposers.push(smtp.injectFault);

    const startServer = (first?: ReleaseServer): Promise<ReleaseServer> =>
      startReleaseServer({
        executable: getServerExecutable(),
        databaseUrl: database.url,
        smtpUrl: String(smtp.instances[0]?.url),
        mediaDirectory,
        port: first && Number(new URL(first.url).port),
        environment: { REEL_RENDERS_PER_ACCOUNT: '1000' },
      });
    const serverA = await startRestartable(startServer);
    disposers.push(serverA.injectFault);
    const serverB = await startRestartable(startServer);
    disposers.push(serverB.injectFault);
    const listServers = (): ReleaseServer[] => [...serverA.instances, ...serverB.instances];
    const http = createFailoverClient(listServers().map(({ url }) => url));
    disposers.push(http.close);

    const postgres = { injectFault: database.crash, recover: database.start };
    await operation({
      components: { postgres, smtp, media, serverA, serverB },
      database,
      directory,
      http,
      listMessages: () => smtp.instances.flatMap(({ messages }) => messages),
      listLogLines: () => listServers().flatMap(({ outputLines }) => outputLines),
    });
  } finally {
    for (const dispose of disposers.reverse()) await dispose();
  }
}
