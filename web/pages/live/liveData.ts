import type { Line } from '@core/geometry/line';
import { decodePolyline } from '@core/geometry/polyline';
import type { Profile } from '@core/track/profile';
import type { Schemas } from '@data/api/apiTypes';

export type LiveUpdate = Schemas['LiveUpdate'];
export type LiveSnapshot = Schemas['LiveSnapshot'];
export type LivePhoto = Schemas['LivePhoto'];

/** The newest response, with what earlier ones supplied. An unchanged part keeps its identity. */
export interface LiveData {
  update: LiveUpdate;
  snapshot: LiveSnapshot;
  todayLines: Line[];
  profile: Profile;
}

function appendLine(lines: Line[], line: Line): Line[] {
  const lastLine = lines.at(-1);
  const isContinuation = lastLine !== undefined && String(lastLine.at(-1)) === String(line[0]);
  return isContinuation
    ? [...lines.slice(0, -1), lastLine.concat(line.slice(1))]
    : [...lines, line];
}

/** A poll carries no profile, so its position and distance add one sample. */
function extendProfile(profile: Profile, { position, todayTotals }: LiveUpdate): Profile {
  const altM = position?.altM ?? null;
  const hasAdvanced = todayTotals.distanceM > (profile.at(-1)?.[0] ?? 0);
  return altM !== null && hasAdvanced ? [...profile, [todayTotals.distanceM, altM]] : profile;
}

function readProfile({ today }: LiveSnapshot): Profile {
  if (!today) return [];
  const { distancesM, altitudesM } = today.profile;
  return distancesM.map((distanceM, index) => [distanceM, altitudesM[index] ?? 0]);
}

export function applyUpdate(previous: LiveData | null, update: LiveUpdate): LiveData {
  const { snapshot } = update;
  const lines = update.track.map(decodePolyline);
  if (snapshot) return { update, snapshot, todayLines: lines, profile: readProfile(snapshot) };
  if (!previous) throw new Error('The response to a request without a cursor has no snapshot.');
  return {
    update,
    snapshot: previous.snapshot,
    todayLines: lines.reduce(appendLine, previous.todayLines),
    profile: lines.length > 0 ? extendProfile(previous.profile, update) : previous.profile,
  };
}
