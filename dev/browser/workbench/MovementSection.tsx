import { GpxError } from '@core/gpx/gpxError';
import { parseGpx } from '@core/gpx/parseGpx';
import { mdiWalk } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { createLangtangAscent, createLangtangDescent } from '../../simulator/demoTracks';
import { createGpxTrack, getTrackDurationMs } from '../../simulator/playbackTrack';
import { OFF_ROUTE_DISTANCE_M } from '../../simulator/simulatorState';
import { Choice, FileButton, Section, Switch, type SectionProps } from './controls';

const SPEED_FACTORS = [1, 10, 60, 300];

export function MovementSection({ simulator }: SectionProps): ReactElement {
  const { store } = simulator;
  const state = useStore(store);
  const [fileError, setFileError] = useState<string | null>(null);

  async function loadGpxFile(file: File): Promise<void> {
    try {
      const document = await parseGpx(new Uint8Array(await file.arrayBuffer()));
      await simulator.loadTrack(createGpxTrack(document));
      setFileError(null);
    } catch (error) {
      setFileError(error instanceof GpxError ? error.detail : String(error));
    }
  }

  return (
    <Section title="Movement" icon={mdiWalk}>
      <strong>{state.trackName}</strong>
      <input
        type="range"
        aria-label="Position on the track"
        max={getTrackDurationMs(simulator.getTrack())}
        value={state.trackElapsedMs}
        onChange={(event) => store.setState({ trackElapsedMs: event.target.valueAsNumber })}
      />
      <Choice
        label="Playback"
        options={[
          ['stopped', 'Stop'],
          ['moving', 'Play'],
          ['still', 'Stand still'],
        ]}
        value={state.motion}
        onChange={(motion) => store.setState({ motion })}
      />
      <Choice
        label="Speed"
        options={SPEED_FACTORS.map((factor) => [factor, `${factor}×`])}
        value={state.speedFactor}
        onChange={(speedFactor) => store.setState({ speedFactor })}
      />
      <Switch
        label={`Leave the route by ${OFF_ROUTE_DISTANCE_M} m`}
        isOn={state.offRouteM > 0}
        onChange={(isOn) => store.setState({ offRouteM: isOn ? OFF_ROUTE_DISTANCE_M : 0 })}
      />
      <div className="buttons">
        <button onClick={() => void simulator.loadTrack(createLangtangAscent())}>Trek up</button>
        <button onClick={() => void simulator.loadTrack(createLangtangDescent())}>Trek down</button>
        <FileButton label="GPX file…" onChoose={(file) => void loadGpxFile(file)} />
      </div>
      {fileError && <p role="alert">{fileError}</p>}
    </Section>
  );
}
