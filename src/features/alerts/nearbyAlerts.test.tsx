import { screen } from 'expo-router/testing-library';

import { renderApp } from '../../../test/renderApp';
import { createSafetyPhone } from '../../../test/support/guardedPhone';

async function renderNearbyAlert(path: string, overrides: object) {
  const { phone, safety } = await createSafetyPhone();
  safety.nearbyAlerts.push({
    id: 'alert',
    kind: 'inactivity',
    isNoContact: false,
    state: 'sent',
    name: 'Jonas',
    occurredAt: '2026-05-04T05:00:00Z',
    resolvedAt: null,
    position: { lat: 43, lon: -2, altM: null, accuracyM: 8, fixedAt: null },
    hasMovedAway: false,
    distanceM: 2000,
    ...overrides,
  });
  await phone.services.nearbyAlerts.refreshAlerts();
  await renderApp(phone, path);
}

test('says that the position no longer follows a traveller who has moved away', async () => {
  await renderNearbyAlert('/nearby-alerts/alert', { hasMovedAway: true });
  expect(screen.getByText('They’ve moved on from here')).toBeTruthy();
});

test.each([
  [{}, true],
  [{ kind: 'sos', hasMovedAway: true }, true],
  [{ hasMovedAway: true }, false],
  [{ distanceM: 21_000 }, false],
])('with %j, whether the banner is shown is %p', async (overrides, isShown) => {
  await renderNearbyAlert('/settings', overrides);
  expect(screen.queryByText(/^Near you/) !== null).toBe(isShown);
});
