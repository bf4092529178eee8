import { useEffect, useRef, useState, useSyncExternalStore, type ReactElement } from 'react';

import type { BrowserSimulator } from '../browserSimulator';
import { PHONE_SIZE, SIMULATOR_READY_EVENT } from '../pageContract';
import { ClockSection } from './ClockSection';
import { MovementSection } from './MovementSection';
import { OutboxSection } from './OutboxSection';
import { OutputSection } from './OutputSection';
import { PermissionSection } from './PermissionSection';
import { PhoneSection } from './PhoneSection';

/** The bezel and the page's margin, above and below the screen. */
const FRAME_MARGIN_PX = 64;

function subscribeToResize(onResize: () => void): () => void {
  window.addEventListener('resize', onResize);
  return () => window.removeEventListener('resize', onResize);
}

export function Workbench(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [simulator, setSimulator] = useState<BrowserSimulator>();
  const windowHeight = useSyncExternalStore(subscribeToResize, () => window.innerHeight);
  const scale = Math.min(windowHeight / (PHONE_SIZE.height + FRAME_MARGIN_PX), 1);

  useEffect(() => {
    const connectSimulator = (): void =>
      setSimulator(frameRef.current?.contentWindow?.daymarkSimulator);
    window.addEventListener(SIMULATOR_READY_EVENT, connectSimulator);
    return () => window.removeEventListener(SIMULATOR_READY_EVENT, connectSimulator);
  }, []);

  function restartApp(): void {
    setSimulator(undefined);
    frameRef.current?.contentWindow?.location.replace('/');
  }

  return (
    <main className="workbench">
      <div className="phone-frame" style={{ transform: `scale(${scale})` }}>
        <iframe ref={frameRef} title="Phone" src={window.location.href} {...PHONE_SIZE} />
      </div>
      <aside className="panel" aria-label="Simulator">
        <h1>
          Daymark <span>Simulator</span>
        </h1>
        {simulator ? (
          <div className="panel-sections">
            <OutboxSection simulator={simulator} />
            <MovementSection simulator={simulator} />
            <ClockSection simulator={simulator} />
            <OutputSection simulator={simulator} />
            <PhoneSection simulator={simulator} onRestart={restartApp} />
            <PermissionSection simulator={simulator} />
          </div>
        ) : (
          <p>Starting the app…</p>
        )}
      </aside>
    </main>
  );
}
