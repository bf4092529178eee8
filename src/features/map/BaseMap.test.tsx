import { screen } from 'expo-router/testing-library';

import { renderApp } from '../../../test/renderApp';
import { createRecordingPhone } from '../../../test/support/testPhone';

test.each([
  ['https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/512/{z}/{x}/{y}', true],
  ['https://tiles.example.com/{z}/{x}/{y}', false],
])('with tiles from %s, the presence of the Mapbox logo is %s', async (light, isExpected) => {
  const { phone } = await createRecordingPhone();
  const templates = { light, dark: null };
  phone.adapters.configuration.tiles = {
    urlTemplates: { standard: templates, topo: templates },
    attribution: 'Test tiles',
  };
  await renderApp(phone, '/record');
  expect(screen.queryByRole('img', { name: 'Mapbox' }) !== null).toBe(isExpected);
});
