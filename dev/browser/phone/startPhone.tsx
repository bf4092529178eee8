import './phone.css';

import { createRoot } from 'react-dom/client';

import { registerApp } from '../../../src/registerApp';
import { BUNDLED_ADDRESSES } from '../../simulator/developmentConfiguration';
import { createBrowserAdapters } from '../adapters/createBrowserAdapters';
import { createBrowserSimulator } from '../browserSimulator';
import { SIMULATOR_READY_EVENT } from '../pageContract';
import { createFontScaleSetter } from './fontScale';
import { SystemOverlay } from './SystemOverlay';

/** Runs the app on the stand-in adapters, under the phone's status bar and home indicator. */
export async function startPhone(): Promise<void> {
  const addresses = window.daymarkAddresses ?? BUNDLED_ADDRESSES;
  const simulator = createBrowserSimulator(addresses.apiUrl);
  await simulator.start();
  const setFontScale = createFontScaleSetter();
  simulator.display.subscribe(({ fontScale }) => setFontScale(fontScale));
  registerApp(createBrowserAdapters(simulator, addresses));

  const overlayElement = document.body.appendChild(document.createElement('div'));
  createRoot(overlayElement).render(<SystemOverlay simulator={simulator} />);
  window.daymarkSimulator = simulator;
  window.parent.dispatchEvent(new Event(SIMULATOR_READY_EVENT));
}
