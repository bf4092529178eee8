import type { NotificationAction } from '@adapters/notifications';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';
import { range } from 'd3-array';

import type { ApiSession } from '../../dev/demo/apiSession';
import { SIMULATOR_STATE_KEY } from '../../dev/simulator/createSimulator';
import type { StackAddresses } from '../../dev/simulator/developmentConfiguration';
import type { PlaybackTrack } from '../../dev/simulator/playbackTrack';
import type { SimulatedPermissions, SimulatorState } from '../../dev/simulator/simulatorState';
import { captureMatrix } from './displayMatrix';
import { capturePage } from './screenshots';
import { createSessionItems } from './storedSession';

/** Each batch of fixes redraws the map, which is slow without a GPU. */
const TRAVEL_BATCH_DURATION_S = 1800;

const GRANTED_PERMISSIONS: SimulatedPermissions = {
  foreground: 'granted',
  background: 'granted',
  camera: 'granted',
  notifications: 'granted',
  isPrecise: true,
  areServicesEnabled: true,
};

export interface LaunchOptions {
  /** Starts signed in with this session. */
  account?: Pick<ApiSession, 'user' | 'token'>;
  path?: string;
  /** Every permission is granted unless it is named here. */
  permissions?: Partial<SimulatedPermissions>;
  state?: Partial<SimulatorState>;
}

/** One browser context running the app, and the controls of its simulator. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly addresses: StackAddresses,
  ) {}

  /** Installs and opens the app. Call it once; `restartApp` opens it again. */
  async launchApp({ account, path = '/', permissions, state }: LaunchOptions = {}) {
    const simulatorState = { permissions: { ...GRANTED_PERMISSIONS, ...permissions }, ...state };
    const storedItems = {
      [SIMULATOR_STATE_KEY]: JSON.stringify(simulatorState),
      ...(account && (await createSessionItems(account))),
    };
    await this.page.addInitScript(
      ({ addresses, storedItems }) => {
        window.daymarkAddresses = addresses;
        if (localStorage.length === 0) Object.assign(localStorage, storedItems);
      },
      { addresses: this.addresses, storedItems },
    );
    await this.restartApp(path);
  }

  /** Kills the app and opens it at `path`. Its storage and the simulator's state remain. */
  async restartApp(path = '/') {
    await this.page.goto(path);
    // In a wide window the app runs in the workbench's iframe.
    await this.page.waitForFunction(() => (window[0] ?? window).daymarkSimulator !== undefined);
  }

  getState() {
    return this.page.evaluate(() => window.daymarkSimulator!.store.getState());
  }

  /** Sets the network, GPS signal, battery, lock, distance off the route and so on. */
  setState(changes: Partial<SimulatorState>) {
    return this.page.evaluate((value) => window.daymarkSimulator!.store.setState(value), changes);
  }

  setPermissions(changes: Partial<SimulatedPermissions>) {
    return this.page.evaluate((value) => window.daymarkSimulator!.setPermissions(value), changes);
  }

  /** Puts the phone at the start of `track`. */
  loadTrack(track: PlaybackTrack) {
    const loadJson = (json: string) => window.daymarkSimulator!.loadTrack(JSON.parse(json));
    return this.page.evaluate(loadJson, JSON.stringify(track));
  }

  /** Travels for `durationS`, by default to the end of the track. */
  moveAlongTrack(durationS = Infinity, batchDurationS = TRAVEL_BATCH_DURATION_S) {
    return this.page.evaluate(
      ([duration, batchDuration]) =>
        window.daymarkSimulator!.moveAlongTrack(duration, batchDuration),
      [durationS, batchDurationS] as const,
    );
  }

  holdPosition(durationS: number, batchDurationS?: number) {
    return this.page.evaluate(
      ([duration, batchDuration]) => window.daymarkSimulator!.holdPosition(duration, batchDuration),
      [durationS, batchDurationS] as const,
    );
  }

  /** Advances the clocks of this phone and the server, with no fixes in between. */
  advanceClock(durationS: number) {
    return this.page.evaluate((value) => window.daymarkSimulator!.advanceClock(value), durationS);
  }

  getNowMs() {
    return this.page.evaluate(() => window.daymarkSimulator!.clock.getNowMs());
  }

  /** The tray's `shown`, `scheduled` and `history` lists. */
  getNotifications() {
    return this.page.evaluate(() => window.daymarkSimulator!.tray.store.getState());
  }

  pressNotification(id: string, action: NotificationAction = 'open') {
    return this.page.evaluate(
      (press) => window.daymarkSimulator!.tray.pressNotification(press.id, press.action),
      { id, action },
    );
  }

  /** `lockScreenContent`, `copiedText` and `sharedText`. */
  getSystemOutput() {
    return this.page.evaluate(() => window.daymarkSimulator!.output.getState());
  }

  /** Answers the camera, photo picker or document picker that `openPicker` opens. */
  async chooseFiles(openPicker: () => Promise<void>, files: Parameters<Page['setInputFiles']>[1]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await chooser.setFiles(files);
  }

  /** How many pixels of the screen have exactly the colour `#RRGGBB`, as on a map's line. */
  async countPixels(color: string) {
    const image = await loadImage(await this.page.screenshot());
    const context = createCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const bytes = Buffer.from(context.getImageData(0, 0, image.width, image.height).data);
    const rgb = parseInt(color.slice(1), 16);
    return range(0, bytes.length, 4).filter((offset) => bytes.readUIntBE(offset, 3) === rgb).length;
  }

  /** With `text`, waits until it is shown and scrolls to it. */
  captureScreen(name: string, text?: string | RegExp) {
    const target = text ? this.page.getByText(text).filter({ visible: true }).first() : undefined;
    return (process.env.SCREENSHOT_MATRIX ? captureMatrix : capturePage)(this.page, name, target);
  }
}
