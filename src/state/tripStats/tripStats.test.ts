import { createSignedInPhone } from '../../../test/support/testPhone';

async function createStatsPhone() {
  const phone = await createSignedInPhone();
  const tripId = await phone.createTrip();
  phone.server.routes['GET /trips/{id}/stats'] = () => ({
    tripId,
    days: [],
    profile: { distancesM: [0, 100, 100, 300], altitudesM: [5, 6, 7, 8], dayIndices: [1, 1, 3, 3] },
    records: {
      distanceM: { dayIndex: 3, value: 200 },
      climbM: null,
      movingTimeS: null,
      maxAltM: null,
    },
    averages: null,
  });
  await phone.services.tripStats.loadStats(tripId);
  return { phone, tripId, getEntry: () => phone.services.tripStats.store.getState()[tripId] };
}

test('the profile is split by day', async () => {
  const { getEntry } = await createStatsPhone();
  expect(getEntry().stats?.dayProfiles).toEqual([
    {
      dayNumber: 1,
      profile: [
        [0, 5],
        [100, 6],
      ],
    },
    {
      dayNumber: 3,
      profile: [
        [100, 7],
        [300, 8],
      ],
    },
  ]);
});

test('the cached stats are shown offline after a restart', async () => {
  const { phone, tripId, getEntry } = await createStatsPhone();
  const { stats } = getEntry();
  await phone.setOnline(false);
  await phone.restart();
  await phone.services.tripStats.loadStats(tripId);
  expect(getEntry()).toEqual({ stats, status: 'offline' });
});
