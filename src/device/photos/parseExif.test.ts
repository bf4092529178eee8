import { parseExif } from './parseExif';

const HEMISPHERES = { GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };

it.each([
  ['unsigned, as on iOS', { GPSLatitude: 50.9, GPSLongitude: 73.4 }],
  ['signed, as on Android', { GPSLatitude: -50.9, GPSLongitude: -73.4 }],
])('reads southern and western coordinates that are %s', (_description, tags) => {
  expect(parseExif({ ...tags, ...HEMISPHERES }).position).toEqual({ lat: -50.9, lon: -73.4 });
});

it.each([
  {},
  { GPSLatitude: 0, GPSLongitude: 0, ...HEMISPHERES },
  { GPSLatitude: 91, GPSLongitude: 5 },
  { GPSLatitude: 28.2 },
])('finds no position in %j', (tags) => {
  expect(parseExif(tags).position).toBeNull();
});

it.each([
  ['+05:45', 345],
  ['-03:30', -210],
  [undefined, null],
])('reads the time with the offset %s', (offset, utcOffsetMin) => {
  const tags = { DateTimeOriginal: '2026:10:13 11:24:05', OffsetTimeOriginal: offset };
  expect(parseExif(tags)).toMatchObject({ localTime: '2026-10-13T11:24:05', utcOffsetMin });
});

it.each(['0000:00:00 00:00:00', '', undefined])('finds no time in %j', (DateTimeOriginal) => {
  expect(parseExif({ DateTimeOriginal }).localTime).toBeNull();
});
