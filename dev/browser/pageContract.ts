/** What the phone's page exposes to the workbench around it and to the browser tests. */
import type { StackAddresses } from '../simulator/developmentConfiguration';
import type { BrowserSimulator } from './browserSimulator';

export const APP_KEY_PREFIX = 'app/';
export const TOKEN_KEY = 'keychain/token';
export const SIMULATOR_READY_EVENT = 'daymark-simulator-ready';
export const PHONE_SIZE = { width: 390, height: 844 };

declare global {
  interface Window {
    /** Set before the page loads, it replaces the bundled addresses. */
    daymarkAddresses?: StackAddresses;
    /** Set once the simulator has started. */
    daymarkSimulator?: BrowserSimulator;
  }
}
