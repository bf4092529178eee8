import langtangRoute from '../demo/langtangRoute.json';
import { createWalkingTrack, type PlaybackTrack, type TrackVertex } from './playbackTrack';

/** From Syabru Bensi to Kyanjin Gompa. © OpenStreetMap contributors, ODbL. */
export const LANGTANG_VERTICES: TrackVertex[] = (
  langtangRoute.geometry.coordinates as [number, number, number][]
).map(([lon, lat, altM]) => ({ lat, lon, altM }));

export function createLangtangAscent(): PlaybackTrack {
  return createWalkingTrack('Langtang, up from Syabru Bensi', LANGTANG_VERTICES);
}

/** Starts where the demo trip's last day ends. */
export function createLangtangDescent(): PlaybackTrack {
  return createWalkingTrack('Langtang, down from Kyanjin Gompa', [...LANGTANG_VERTICES].reverse());
}
