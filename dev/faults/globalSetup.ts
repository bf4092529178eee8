import { buildBinary, buildDevelopmentServer } from '../launcher/cargoBuild';
import { checkServerPrerequisites } from '../launcher/prerequisites';
import { selectByScale } from './scale';

/** A debug build also panics on integer overflow, but is too slow for the largest images. */
export default async function buildServers(): Promise<void> {
  await checkServerPrerequisites();
  const profile = selectByScale<'dev' | 'release'>({ quick: 'dev', full: 'release' });
  process.env.SERVER_BINARY ??= buildBinary('daymark-server', profile);
  process.env.DEVELOPMENT_SERVER_BINARY ??= buildDevelopmentServer();
}
