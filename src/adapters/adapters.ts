import type { AxiosAdapter } from 'axios';

import type { Clock } from './clock';
import type { AppConfiguration } from './configuration';
import type { LocationService } from './location';
import type { MapViewComponent } from './map';
import type { NetworkMonitor } from './network';
import type { NotificationService } from './notifications';
import type { FileStorage, KeyValueStorage, TokenStorage } from './storage';
import type { SystemService } from './system';

/** Everything outside the app. An entry point builds one set and passes it to `registerApp`. */
export interface Adapters {
  configuration: AppConfiguration;
  clock: Clock;
  files: FileStorage;
  httpTransport: AxiosAdapter;
  keyValues: KeyValueStorage;
  location: LocationService;
  MapView: MapViewComponent;
  network: NetworkMonitor;
  notifications: NotificationService;
  system: SystemService;
  tokens: TokenStorage;
}
