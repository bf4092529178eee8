import { createDeviceAdapters } from '@device/createDeviceAdapters';

import { registerApp } from './src/registerApp';

registerApp(createDeviceAdapters());
