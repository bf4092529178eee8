import { runGpxCommand } from './runGpxCommand';

runGpxCommand('inspect-gpx', ({ name, pointCount, segmentCount, lengthM }) => ({
  name,
  pointCount,
  segmentCount,
  lengthM,
}));
