import { startService, type ServiceDefinition } from './services';

export interface RunningProcess {
  pid: number;
  outputLines: string[];
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Resolves once the service answers. Its output is kept, and shown only if it fails to start. */
export async function startQuietService(definition: ServiceDefinition): Promise<RunningProcess> {
  const outputLines: string[] = [];
  const service = startService(definition, (line) => outputLines.push(line));
  try {
    await service.waitUntilReady();
  } catch (error) {
    await service.stop();
    throw new Error(outputLines.join('\n'), { cause: error });
  }
  return { pid: Number(service.pid), outputLines, stop: service.stop };
}
