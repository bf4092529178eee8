import type { AxiosAdapter } from 'axios';

import type { AuthorizationService } from './authorization';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { AppConfiguration } from './configuration';
import type { CrashReporter } from './crashReporter';
import type { DateTimePickerComponent } from './dateTimePicker';
import type { DocumentService } from './documents';
import type { LocationService } from './location';
import type { LockScreenDisplay } from './lockScreen';
import type { MapViewComponent } from './map';
import type { MediaFileService } from './media';
import type { NetworkMonitor } from './network';
import type { NotificationService } from './notifications';
import type { PhotoService } from './photos';
import type { SharingService } from './sharing';
import type { FileStorage, KeyValueStorage, TokenStorage } from './storage';
import type { SystemService } from './system';
import type { VideoPlayerComponent } from './videoPlayer';

/** Everything outside the app. An entry point builds one set and passes it to `registerApp`. */
export interface Adapters {
  authorization: AuthorizationService;
  billing: Billing;
  clock: Clock;
  configuration: AppConfiguration;
  crashReporter: CrashReporter;
  DateTimePicker: DateTimePickerComponent;
  documents: DocumentService;
  files: FileStorage;
  httpTransport: AxiosAdapter;
  keyValues: KeyValueStorage;
  location: LocationService;
  lockScreen: LockScreenDisplay;
  MapView: MapViewComponent;
  mediaFiles: MediaFileService;
  network: NetworkMonitor;
  notifications: NotificationService;
  photos: PhotoService;
  sharing: SharingService;
  system: SystemService;
  tokens: TokenStorage;
  VideoPlayer: VideoPlayerComponent;
}
