import './systemCards.css';

import type { LockScreenContent, LockScreenFigure } from '@adapters/lockScreen';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { BrowserSimulator } from './browserSimulator';

/** A preview of the Live Activity, then the notification tray. */
export function SystemCards({ simulator }: { simulator: BrowserSimulator }): ReactElement {
  const { store, pressNotification } = simulator.tray;
  const content = useStore(simulator.output, (state) => state.lockScreenContent);
  const notifications = useStore(store, (state) => state.shown);

  return (
    <div className="system-cards">
      {content && <LiveActivity content={content} />}
      {notifications.map(({ id, title, body, hasCheckInActions }) => (
        <article key={id} aria-label={title}>
          <button className="summary" onClick={() => pressNotification(id, 'open')}>
            <strong>{title}</strong>
            {body}
          </button>
          {hasCheckInActions && (
            <div className="columns">
              <button onClick={() => pressNotification(id, 'confirmOk')}>I’m OK</button>
              <button onClick={() => pressNotification(id, 'sendHelp')}>Send help</button>
            </div>
          )}
        </article>
      ))}
      {!content && notifications.length === 0 && <small>No notifications</small>}
    </div>
  );
}

function LiveActivity({ content }: { content: LockScreenContent }): ReactElement {
  const { routeProgress } = content;
  return (
    <article aria-label="Live Activity">
      <strong>
        {content.title}
        {content.isPaused && ' · Paused'}
      </strong>
      <div className="columns">
        <Figure label="Distance" figure={content.distance} />
        <Figure label="Moving" figure={content.movingTime} />
        <Figure label="Climb" figure={content.climb} />
      </div>
      {routeProgress && <progress value={routeProgress.fraction} />}
      {routeProgress && <small>{routeProgress.label}</small>}
    </article>
  );
}

function Figure({ label, figure }: { label: string; figure: LockScreenFigure }): ReactElement {
  return (
    <div>
      <b>{figure.value}</b> {figure.unit}
      <small>{label}</small>
    </div>
  );
}
