import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

export class DiskCache {
  private readonly pendingReads = new Map<string, Promise<Buffer>>();

  constructor(private readonly directory: string) {}

  /** Returns the bytes stored under `key`. Concurrent misses share one call of `build`. */
  getBytes(key: string, build: () => Promise<Buffer>): Promise<Buffer> {
    const pendingRead =
      this.pendingReads.get(key) ??
      this.readOrBuild(key, build).finally(() => this.pendingReads.delete(key));
    this.pendingReads.set(key, pendingRead);
    return pendingRead;
  }

  /** As `getBytes`, for a value that supports structured cloning. */
  async getValue<Value>(key: string, build: () => Value | Promise<Value>): Promise<Value> {
    return deserialize(await this.getBytes(key, async () => serialize(await build()))) as Value;
  }

  private async readOrBuild(key: string, build: () => Promise<Buffer>): Promise<Buffer> {
    const filePath = path.join(this.directory, key);
    if (existsSync(filePath)) return readFile(filePath);

    const bytes = await build();
    // The rename is atomic, so another process that shares the directory never reads a partial file.
    const temporaryPath = `${filePath}.${randomUUID()}`;
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, filePath);
    return bytes;
  }
}
