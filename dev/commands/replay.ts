import { recordGpx } from '@core/gpx/recordGpx';

import { runGpxCommand } from './runGpxCommand';

runGpxCommand('replay', async (document) => (await recordGpx(document)).totals);
