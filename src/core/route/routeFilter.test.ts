import { createImportedRoute, suggestRouteName } from './importedRoute';
import { routeNameFormSchema } from './inputSchemas';
import { EMPTY_ROUTE_FILTER, matchesRouteFilter } from './routeFilter';

const ROUTE = createImportedRoute('route-1', { name: 'Camino Francés', lengthM: 1, lines: [] });

test.each([
  ['FRANCES cam', true],
  ['francés', true],
  ['camino norte', false],
])('the search %p matches: %p', (search, expected) => {
  expect(matchesRouteFilter(ROUTE, { ...EMPTY_ROUTE_FILTER, search })).toBe(expected);
});

test('a name suggested from a long, multi-line GPX name is valid', () => {
  const name = suggestRouteName(`Stage\n\u0007one ${'🥾'.repeat(300)}`, 'route.gpx');
  expect(routeNameFormSchema.parse({ name }).name).toMatch(/^Stage one 🥾/);
});
