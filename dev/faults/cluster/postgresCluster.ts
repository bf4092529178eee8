import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { Client } from 'pg';

import { runTool } from '../../bench/load/runTool';
import type { ScratchDatabase } from '../../bench/stack/database';
import { findFreePort } from '../../launcher/ports';

/** PostgreSQL refuses to run as root, so root runs it as `nobody`. */
const NOBODY = { uid: 65_534, gid: 65_534 };

export interface PostgresCluster extends ScratchDatabase {
  start(): Promise<void>;
  /** Stops without a checkpoint, so that the next start runs crash recovery. */
  crash(): Promise<void>;
}

/** Starts a PostgreSQL server of its own on loopback. `drop` removes it. */
export async function createPostgresCluster(): Promise<PostgresCluster> {
  const pgCtl = path.join((await runTool('pg_config', ['--bindir'])).trim(), 'pg_ctl');
  const directory = await mkdtemp(path.join(tmpdir(), 'daymark-cluster-'));
  const account = process.getuid?.() === 0 ? NOBODY : undefined;
  if (account) await chown(directory, account.uid, account.gid);
  const env = { ...process.env, LC_ALL: 'C', PGDATA: directory };
  async function runPgCtl(...args: string[]): Promise<void> {
    await promisify(execFile)(pgCtl, args, { ...account, cwd: directory, env });
  }

  await runPgCtl('initdb', '-o', '--username=postgres --auth=trust --encoding=UTF8 --no-sync');
  const port = await findFreePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres?sslmode=disable`;
  let isRunning = false;

  const cluster: PostgresCluster = {
    url,
    async start() {
      // The kernel's cache outlives a crashed process, so fsync would add only time.
      const options = `-h 127.0.0.1 -p ${port} -k '' -c fsync=off`;
      await runPgCtl('start', '--log=server.log', '-o', options);
      isRunning = true;
    },
    async crash() {
      await runPgCtl('stop', '--mode=immediate');
      isRunning = false;
    },
    async query(sql, values) {
      const client = new Client(url);
      await client.connect();
      return (await client.query(sql, values).finally(() => client.end())).rows;
    },
    async drop() {
      if (isRunning) await cluster.crash();
      await rm(directory, { recursive: true });
    },
  };
  await cluster.start();
  return cluster;
}
