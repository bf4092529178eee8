import { createPosition, ORIGIN } from '../../../test/fixtures/fixes';
import { findClosuresToAnnounce } from './closures';

const NOW_MS = 1000;
const createClosure = (id, northM, expiresAtMs = NOW_MS + 1) => ({
  id,
  expiresAtMs,
  ...createPosition(northM),
});
const findIds = (closures, announcedIds = []) =>
  findClosuresToAnnounce(closures, announcedIds, ORIGIN, NOW_MS).map(({ closure }) => closure.id);

it('announces the closures within 2 km, nearest first', () => {
  const closures = [createClosure('a', 1990), createClosure('b', 2010), createClosure('c', 300)];
  expect(findIds(closures)).toEqual(['c', 'a']);
});

it('announces a closure only once', () => {
  expect(findIds([createClosure('a', 500)], ['a'])).toEqual([]);
});

it('does not announce an expired closure', () => {
  expect(findIds([createClosure('a', 500, NOW_MS)])).toEqual([]);
});
