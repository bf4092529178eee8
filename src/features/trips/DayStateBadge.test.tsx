import { MINUTE_MS } from '@core/durations';
import { screen } from 'expo-router/testing-library';

import { renderApp, runInApp } from '../../../test/renderApp';
import { createRecordingPhone } from '../../../test/support/testPhone';

test('the badge counts the minutes since the pause, also across a restart', async () => {
  const { phone } = await createRecordingPhone();
  await phone.services.recording.pauseDay();
  await phone.clock.advance(3 * MINUTE_MS);
  await phone.restart();
  await renderApp(phone, '/record');

  await runInApp(() => phone.clock.advance(60_000));

  expect(screen.getByText('Paused 4 min')).toBeOnTheScreen();
});
