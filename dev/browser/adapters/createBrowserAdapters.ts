import type { Adapters } from '@adapters/adapters';

import {
  createDevelopmentConfiguration,
  type StackAddresses,
} from '../../simulator/developmentConfiguration';
import { createFakeBilling } from '../../simulator/fakeBilling';
import type { BrowserSimulator } from '../browserSimulator';
import { APP_KEY_PREFIX } from '../pageContract';
import { authorizationService } from './authorization';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserMapView } from './BrowserMapView';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';
import { createDocumentService } from './documents';
import { createMediaFileService } from './mediaFiles';
import { createHttpTransport, createNetworkMonitor } from './network';
import { createPhotoService } from './photos';
import { createSharingService } from './sharing';
import { createKeyValueStorage, fileStorage, tokenStorage } from './storage';
import { createSystemService } from './system';

export function createBrowserAdapters(
  simulator: BrowserSimulator,
  addresses: StackAddresses,
): Adapters {
  const { store, clock, output } = simulator;
  const httpTransport = createHttpTransport(store);
  const system = createSystemService(store);
  return {
    authorization: authorizationService,
    billing: createFakeBilling(store, clock, system.createUuid),
    clock,
    configuration: createDevelopmentConfiguration(addresses),
    crashReporter: { reportError: (error) => window.reportError(error) },
    DateTimePicker: BrowserDateTimePicker,
    documents: createDocumentService(simulator.incomingDocuments),
    files: fileStorage,
    httpTransport,
    keyValues: createKeyValueStorage(APP_KEY_PREFIX),
    location: simulator.location,
    lockScreen: {
      showContent: async (lockScreenContent) => output.setState({ lockScreenContent }),
      endDisplay: async () => output.setState({ lockScreenContent: null }),
    },
    MapView: BrowserMapView,
    mediaFiles: createMediaFileService(httpTransport),
    network: createNetworkMonitor(store),
    notifications: simulator.tray.service,
    photos: createPhotoService(store),
    sharing: createSharingService(simulator),
    system,
    tokens: tokenStorage,
    VideoPlayer: BrowserVideoPlayer,
  };
}
