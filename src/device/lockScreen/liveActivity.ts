import type { CrashReporter } from '@adapters/crashReporter';
import type { LockScreenContent, LockScreenDisplay } from '@adapters/lockScreen';
import { MINUTE_MS } from '@core/durations';
import { createSerialExecutor } from '@core/serialExecutor';
import { darkColors, lightColors, mapColors } from '@ui/tokens';
import { createLiveActivity, type LiveActivity } from 'expo-widgets';

import { isInForeground, subscribeToForeground } from '../system/foreground';
import { type DayActivityProps, renderDayActivity } from './renderDayActivity';

const RECORD_URL = 'daymark://record';
const STALE_AFTER_MS = 5 * MINUTE_MS;
/** iOS ends an activity after 8 hours, and the app may not be opened again before then. */
const REPLACE_AFTER_MS = 30 * MINUTE_MS;

/** The Lock Screen and the Dynamic Island are dark in both colour schemes. */
const COLORS: DayActivityProps['colors'] = {
  surface: darkColors.surface,
  text: darkColors.text,
  textMuted: darkColors.textMuted,
  accent: darkColors.accent,
  accentContainer: darkColors.accentContainer,
  warning: darkColors.warning,
  warningContainer: darkColors.warningContainer,
  track: mapColors.track,
  markSky: lightColors.primary,
  markSun: lightColors.highlight,
  markTower: lightColors.surface,
  markHill: lightColors.accent,
};

function isSwitchedOffError(error: unknown): boolean {
  return (error as { code?: string }).code === 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';
}

/** iOS. An activity can be updated from the background, but started only in the foreground. */
export function createLiveActivityDisplay({ reportError }: CrashReporter): LockScreenDisplay {
  const factory = createLiveActivity('DayActivity', renderDayActivity);
  const runSerially = createSerialExecutor();
  let latestContent: LockScreenContent | null = null;
  /** Null until this process starts an activity; one from an earlier process has an unknown age. */
  let started: { activity: LiveActivity<DayActivityProps>; timeMs: number } | null = null;

  async function endActivities(): Promise<void> {
    // An activity that iOS has ended stays visible for hours, but `getInstances` omits it.
    const activities = [...factory.getInstances(), ...(started ? [started.activity] : [])];
    started = null;
    // Ending rejects for an activity that is already dismissed.
    await Promise.allSettled(activities.map((activity) => activity.end('immediate')));
  }

  async function synchronizeActivity(): Promise<void> {
    if (latestContent === null) return endActivities();

    const props = { ...latestContent, colors: COLORS };
    const staleDate = props.isPaused ? undefined : new Date(Date.now() + STALE_AFTER_MS);
    const [activity] = factory.getInstances();
    const isRecent = started !== null && Date.now() - started.timeMs < REPLACE_AFTER_MS;
    if (!isInForeground() || (activity && isRecent)) return activity?.update(props, staleDate);

    await endActivities();
    try {
      started = { activity: factory.start(props, RECORD_URL, staleDate), timeMs: Date.now() };
    } catch (error) {
      if (!isSwitchedOffError(error)) throw error;
    }
  }

  subscribeToForeground((isActive) => {
    if (isActive && latestContent !== null) runSerially(synchronizeActivity).catch(reportError);
  });

  function setContent(content: LockScreenContent | null): Promise<void> {
    latestContent = content;
    return runSerially(synchronizeActivity);
  }

  return { showContent: setContent, endDisplay: () => setContent(null) };
}
