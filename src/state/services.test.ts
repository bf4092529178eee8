import { isAcknowledgementOf } from '@data/commands/command';

import { flushPromises } from '../../test/support/fakeClock';
import { createRecordingPhone, createSignedInPhone } from '../../test/support/testPhone';

test('the strongest requested tracking mode wins', async () => {
  const { phone } = await createRecordingPhone();
  await phone.services.tracking.requestTrackingMode('tripMode', 'passive');
  expect(phone.device.trackingMode).toBe('continuous');
  await phone.endDay();
  expect(phone.device.trackingMode).toBe('passive');
  await phone.services.tracking.requestTrackingMode('tripMode', 'off');
  expect(phone.device.trackingMode).toBe('off');
});

test('start-up never switches off the task of an interrupted day', async () => {
  const { phone } = await createRecordingPhone();
  phone.relaunch();
  const setTrackingMode = jest.spyOn(phone.adapters.location, 'setTrackingMode');
  await phone.setForeground(true);
  expect(setTrackingMode.mock.calls).toEqual([['continuous']]);
});

test('a task that cannot start is shown, and tried again on foreground', async () => {
  const phone = await createSignedInPhone();
  await phone.createTrip();
  phone.device.canStartTracking = false;
  await phone.startDay();
  expect(phone.getRecording().hasTrackingError).toBe(true);

  phone.device.canStartTracking = true;
  await phone.setForeground(true);
  expect(phone.getRecording().hasTrackingError).toBe(false);
});

test('each change of the day is announced once, as is an interrupted day', async () => {
  const { phone } = await createRecordingPhone();
  const changes: string[] = [];
  phone.relaunch();
  phone.services.events.dayStateChanged.subscribe(({ day, previousState }) => {
    changes.push(`${previousState} > ${day.state}`);
  });
  await phone.services.ready;
  await phone.services.recording.pauseDay();
  await phone.services.recording.pauseDay();
  await phone.endDay();
  expect(changes).toEqual(['null > recording', 'recording > paused', 'paused > ended']);
});

test('fix listeners run with no open day', async () => {
  const phone = await createSignedInPhone();
  const listener = jest.fn();
  const fix = phone.createFix({ accuracyM: 400 });
  phone.services.events.fixReceived.subscribe(listener);
  await phone.deliverFixes([fix]);
  expect(listener.mock.calls).toEqual([[fix]]);
});

test('a fix listener can end the day', async () => {
  const { phone } = await createRecordingPhone();
  phone.services.events.fixReceived.subscribe(() => phone.services.recording.endDay());
  await phone.process.handleFixes(phone.createWalk(2));
  expect(phone.getRecording().openDay).toBeNull();
});

test('a failing fix listener is reported and costs no point', async () => {
  const { phone, server, dayId } = await createRecordingPhone();
  phone.services.events.fixReceived.subscribe(() => Promise.reject(new Error('Broken')));
  await phone.walk(2);
  expect(server.days.get(dayId)?.points.size).toBe(2);
  expect(phone.device.reportedErrors).toHaveLength(2);
});

test('a listener added at account change receives the response of a stored command', async () => {
  const phone = await createSignedInPhone();
  await phone.setOnline(false);
  await phone.createTrip('Stored');
  const names: string[] = [];

  phone.device.connection.fault = null;
  phone.relaunch();
  phone.services.events.accountChanged.subscribe((account) =>
    account?.commands.addOutcomeListener((outcome) => {
      if (isAcknowledgementOf(outcome, 'PUT /trips/{id}')) names.push(outcome.response.name);
    }),
  );
  await flushPromises();
  expect(names).toEqual(['Stored']);
});

test('preferences survive a restart', async () => {
  const phone = await createSignedInPhone();
  await phone.services.preferences.updatePreferences({ mapKind: 'topo' });
  await phone.restart();
  expect(phone.services.preferences.store.getState().mapKind).toBe('topo');
});
