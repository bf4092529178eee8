import { flushPromises } from '../../../test/support/fakeClock';
import { addRouteEndpoints } from '../../../test/support/fakeRouteEndpoints';
import { createRecordingPhone, createSignedInPhone } from '../../../test/support/testPhone';

const getContent = (phone) => phone.adapters.lockScreen.showContent.mock.lastCall[0];

/** Returns a phone whose display has had no call since its day started. */
async function startRecording() {
  const { phone } = await createRecordingPhone();
  phone.adapters.lockScreen.endDisplay.mockClear();
  phone.adapters.lockScreen.showContent.mockClear();
  return phone;
}

test('a day is displayed as soon as it starts', async () => {
  const { phone } = await createRecordingPhone();
  expect(getContent(phone)).toEqual({
    title: 'Day 1 · Camino',
    isPaused: false,
    distance: { value: '0.0', unit: 'km' },
    movingTime: { value: '0 min', unit: '' },
    climb: { value: '0', unit: 'm' },
    routeProgress: null,
  });
});

test('the figures follow the fixes while the phone is locked', async () => {
  const phone = await startRecording();
  await phone.setForeground(false);
  await phone.walk(81);
  expect(getContent(phone)).toMatchObject({
    distance: { value: '1.0', unit: 'km' },
    movingTime: { value: '13 min' },
  });
});

test('a change of units is displayed without a fix', async () => {
  const phone = await startRecording();
  await phone.services.session.updateProfile({ units: 'mi' });
  await flushPromises();
  expect(getContent(phone)).toMatchObject({ distance: { unit: 'mi' }, climb: { unit: 'ft' } });
});

test('a pause and its end are displayed', async () => {
  const phone = await startRecording();
  await phone.services.recording.pauseDay();
  expect(getContent(phone).isPaused).toBe(true);
  await phone.services.recording.resumeDay();
  expect(getContent(phone).isPaused).toBe(false);
});

test('a followed route adds the distance left', async () => {
  const phone = await createSignedInPhone();
  const routeId = addRouteEndpoints(phone.server).addLibraryRoute(phone.position);
  await phone.services.trips.createTrip({ name: 'Camino', tripMode: false, routeId });
  await phone.startDay();
  await phone.walk(80);
  expect(getContent(phone).routeProgress).toEqual({
    fraction: expect.closeTo(0.1),
    label: '9.0 km to go',
  });
});

test.each([
  ['ending the day', ({ recording }) => recording.endDay()],
  ['deleting the trip', ({ trips }) => trips.deleteTrip(trips.store.getState().activeTrip.id)],
  ['signing out', ({ session }) => session.signOut()],
  ['deleting the account', ({ session }) => session.deleteAccount()],
])('%s ends the display once', async (_, runAction) => {
  const phone = await startRecording();
  await runAction(phone.services);
  await phone.walk(2);
  expect(phone.adapters.lockScreen.endDisplay).toHaveBeenCalledTimes(1);
});

test('a background launch continues the display without ending it', async () => {
  const phone = await startRecording();
  await phone.walk(81);
  await phone.setForeground(false);
  await phone.restart();
  expect(phone.adapters.lockScreen.endDisplay).not.toHaveBeenCalled();
  expect(phone.adapters.lockScreen.showContent.mock.calls[0][0].distance.value).toBe('1.0');
});

test('a launch with no open day ends a display that was left behind', async () => {
  const phone = await createSignedInPhone();
  await phone.restart();
  expect(phone.adapters.lockScreen.endDisplay).toHaveBeenCalledTimes(1);
});

test('a failing display is reported and does not stop the recording', async () => {
  const phone = await startRecording();
  const error = new Error('The activity cannot be updated');
  phone.adapters.lockScreen.showContent.mockRejectedValueOnce(error);
  await phone.walk(10);
  expect(phone.device.reportedErrors).toEqual([error]);
  expect(phone.getRecording().totals.distanceM).toBeGreaterThan(100);
});
