import type { LockScreenContent, LockScreenDisplay } from '@adapters/lockScreen';
import { createSerialExecutor } from '@core/serialExecutor';

const MIN_UPDATE_INTERVAL_MS = 20_000;

/** Serialises the calls to `display`, and drops frequent updates that change only the figures. */
export function throttleDisplay(display: LockScreenDisplay): LockScreenDisplay {
  const runSerially = createSerialExecutor();
  let lastUpdate: { content: LockScreenContent; timeMs: number } | null = null;

  function isUpdateDue(content: LockScreenContent): boolean {
    return (
      lastUpdate === null ||
      lastUpdate.content.isPaused !== content.isPaused ||
      lastUpdate.content.title !== content.title ||
      lastUpdate.content.distance.unit !== content.distance.unit ||
      // The difference is negative after the phone's clock is set back.
      Math.abs(Date.now() - lastUpdate.timeMs) >= MIN_UPDATE_INTERVAL_MS
    );
  }

  return {
    async showContent(content) {
      if (!isUpdateDue(content)) return;
      lastUpdate = { content, timeMs: Date.now() };
      await runSerially(() => display.showContent(content));
    },
    endDisplay() {
      lastUpdate = null;
      return runSerially(() => display.endDisplay());
    },
  };
}
