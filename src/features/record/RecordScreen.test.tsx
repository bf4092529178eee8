import { MINUTE_MS } from '@core/durations';
import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, renderApp, runInApp } from '../../../test/renderApp';
import { createRecordingPhone, createSignedInPhone } from '../../../test/support/testPhone';

async function renderRecording() {
  const { phone } = await createRecordingPhone();
  await phone.deliverFixes(phone.createWalk(161));
  await renderApp(phone, '/record');
  return phone;
}

async function renderReady(locationPermissions = {}) {
  const phone = await createSignedInPhone();
  await phone.createTrip();
  Object.assign(phone.device.locationPermissions, locationPermissions);
  await phone.services.permissions.refreshPermissions();
  await renderApp(phone, '/record');
  return phone;
}

function getMapProps(phone) {
  return phone.adapters.MapView.mock.calls.findLast(([props]) => props.isInteractive)[0];
}

describe('before a day', () => {
  test('with no trip, the panel leads to New trip', async () => {
    await renderApp(await createSignedInPhone(), '/record');

    await pressButton('Start a trip');

    expect(screen).toHavePathname('/trips/new');
  });

  test('a double tap on Start day starts one day', async () => {
    const phone = await renderReady();
    const button = screen.getByRole('button', { name: 'Start day 1' });

    await runInApp(() => [fireEvent.press(button), fireEvent.press(button)]);

    expect(phone.getTrips().activeTrip.dayCount).toBe(1);
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  test.each([
    [{ foreground: 'denied' }, 'Daymark can’t see your location'],
    [{ isPrecise: false }, 'Your location is only approximate'],
    [{ areServicesEnabled: false }, 'Location is switched off'],
  ])('%j blocks recording and leads to the settings', async (permissions, title) => {
    const phone = await renderReady(permissions);

    await pressButton('Open settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start day 1' })).toBeNull();
    expect(phone.adapters.system.openAppSettings).toHaveBeenCalled();
  });

  test('the checklist starts the first day once location is allowed', async () => {
    const phone = await renderReady({ foreground: 'undetermined', background: 'undetermined' });
    await pressButton('Start day 1');
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeDisabled();

    await pressButton('Allow: Precise location');
    await pressButton('Start recording');

    expect(phone.getRecording().openDay.state).toBe('recording');
    expect(screen).toHavePathname('/record');
  });

  test('without background location, the day records with a warning', async () => {
    await renderReady({ background: 'denied' });

    await pressButton('Start day 1');
    await pressButton('Start recording');

    expect(screen.getByText('Recording stops when the app is closed.')).toBeOnTheScreen();
  });

  test("another phone's day can be continued here", async () => {
    const { phone: otherPhone, server } = await createRecordingPhone();
    await otherPhone.services.sync.flushUploads();
    const phone = await createSignedInPhone({ server });
    await renderApp(phone, '/record');

    await pressButton('Continue on this phone');
    await pressButton('Start day 2');

    expect(phone.getRecording().openDay.dayNumber).toBe(2);
  });
});

describe('during a day', () => {
  test('the panel shows the live figures', async () => {
    await renderRecording();

    for (const label of ['Distance 2.0 km', 'Moving 26 min', 'Altitude 500 m', 'Grade 0%']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('Pause becomes Resume, which records again', async () => {
    const phone = await renderRecording();

    await pressButton('Pause');
    expect(phone.getRecording().openDay.state).toBe('paused');
    await pressButton('Resume');

    expect(phone.getRecording().openDay.state).toBe('recording');
  });

  test('a tap does not end the day', async () => {
    const phone = await renderRecording();

    await pressButton('End day');

    expect(phone.getRecording().openDay.state).toBe('recording');
  });

  test('a hold ends the day, which can then be resumed', async () => {
    const phone = await renderRecording();

    await runInApp(() => fireEvent(screen.getByRole('button', { name: 'End day' }), 'longPress'));
    expect(phone.getRecording().openDay).toBeNull();
    await pressButton('Resume day 1');

    expect(phone.getRecording().openDay.dayNumber).toBe(1);
  });

  test('a warning appears when fixes stop', async () => {
    const phone = await renderRecording();

    await runInApp(() => phone.clock.advance(5 * MINUTE_MS));

    expect(screen.getByText('GPS has stopped')).toBeOnTheScreen();
  });

  test('full screen keeps the figures, and a press on them brings the controls back', async () => {
    await renderRecording();

    await pressButton('Full-screen map');
    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
    await pressButton(/2\.0/);

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('the map', () => {
  test('a fix resends the tail and no other line', async () => {
    const phone = await renderRecording();
    const previousProps = getMapProps(phone);

    await runInApp(() => phone.walk(2));

    const { overlays, mapStyle } = getMapProps(phone);
    const changed = overlays.filter(
      ({ data }, index) => data !== previousProps.overlays[index].data,
    );
    expect(changed.map(({ id }) => id)).toEqual(['tail']);
    expect(mapStyle).toBe(previousProps.mapStyle);
  });

  test("a fix does not redraw the Trips tab's map while it is out of view", async () => {
    const { phone } = await createRecordingPhone();
    await phone.deliverFixes(phone.createWalk(10));
    await renderApp(phone, '/');
    await pressButton('Go to day 1');
    phone.adapters.MapView.mockClear();

    await runInApp(() => phone.deliverFixes(phone.createWalk(1)));

    const redrawnMaps = phone.adapters.MapView.mock.calls.map(([props]) => props.isInteractive);
    expect(new Set(redrawnMaps)).toEqual(new Set([true]));
  });

  test('a gesture stops the following until the locate button is pressed', async () => {
    const phone = await renderRecording();

    await runInApp(() => getMapProps(phone).onUserMove());
    await runInApp(() => phone.walk(1));
    expect(getMapProps(phone).camera).toBeNull();
    await pressButton('Centre on my position');

    expect(getMapProps(phone).camera.center).toMatchObject(phone.position);
  });

  test('the choice of map is remembered', async () => {
    const phone = await renderRecording();

    await pressButton('Show topo map');

    expect(phone.services.preferences.store.getState().mapKind).toBe('topo');
  });
});
