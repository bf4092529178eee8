import { checkServerPrerequisites } from '../launcher/prerequisites';
import { buildBinary, buildDevelopmentServer } from '../launcher/services';

/** Debug builds by default, since they also panic on integer overflow. */
export default async function buildServers(): Promise<void> {
  await checkServerPrerequisites();
  process.env.SERVER_BINARY ??= buildBinary('daymark-server', 'dev');
  process.env.DEVELOPMENT_SERVER_BINARY ??= buildDevelopmentServer();
}
