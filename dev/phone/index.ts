import { createDeviceAdapters } from '@device/createDeviceAdapters';

import { registerApp } from '../../src/registerApp';
import { createSimulator } from '../simulator/createSimulator';
import { createFakeBilling } from '../simulator/fakeBilling';
import { createServerControl } from '../simulator/serverControl';
import { registerSimulatorMenu } from './simulatorMenu';

const deviceAdapters = createDeviceAdapters();
const { configuration, keyValues, system } = deviceAdapters;
const simulator = createSimulator(keyValues, createServerControl(configuration.apiUrl));
const { store, clock, location } = simulator;

registerApp({
  ...deviceAdapters,
  billing: createFakeBilling(store, clock, system.createUuid),
  clock,
  location,
});
void simulator.start().then(() => registerSimulatorMenu(simulator));
