import { useAdapters } from '@adapters/AdaptersContext';
import type { Day, Trip } from '@core/trip/trip';
import { openPaywall } from '@features/pro/openPaywall';
import { useIsPro } from '@features/pro/usePro';
import { navigateBack } from '@features/shell/navigateBack';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { Mark } from '@ui/illustrations/Mark';
import { ListRow } from '@ui/ListRow';
import { Screen } from '@ui/Screen';
import { spacing } from '@ui/tokens';
import { useSnackbar } from '@ui/useSnackbar';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ReelFrame } from './ReelFrame';
import { ReelPlaceholder } from './ReelPlaceholder';
import { ReelPreview } from './ReelPreview';
import { ReelProblemState } from './ReelProblemState';
import { ReelScopePicker } from './ReelScopePicker';
import { ReelStatus } from './ReelStatus';
import { useReel } from './useReel';

export const REEL_SCREEN_TITLE = 'Make a reel';

/** `days` are the ended days, newest first, and at least one. */
export function ReelEditor({ trip, days }: { trip: Trip; days: readonly Day[] }): ReactElement {
  const { sharing } = useAdapters();
  const showSnackbar = useSnackbar();
  const isPro = useIsPro();
  const [dayId, setDayId] = useState<string | null>(null);
  const selectedDay = days.find(({ id }) => id === dayId) ?? null;
  const { state, startNow } = useReel(trip, selectedDay);
  const reel = state.phase === 'ready' ? state.reel : null;

  function exportReel(): void {
    if (!reel) return;
    sharing
      .shareFile(reel.path, 'mp4')
      .catch(() => showSnackbar('The reel could not be shared. Try again.'));
  }

  return (
    <Screen
      title={REEL_SCREEN_TITLE}
      onClose={navigateBack}
      contentStyle={styles.content}
      footer={
        state.phase !== 'problem' && (
          <>
            <ReelStatus state={state} onSkipUploads={startNow} />
            <Button
              label="Export and share"
              icon="export-variant"
              isDisabled={!reel}
              onPress={exportReel}
            />
          </>
        )
      }
    >
      <ReelScopePicker days={days} selectedDay={selectedDay} onChange={setDayId} />
      {state.phase === 'problem' ? (
        <ReelProblemState problem={state.problem} onRetry={startNow} />
      ) : (
        <>
          <ReelFrame>
            {reel ? <ReelPreview key={reel.uri} uri={reel.uri} /> : <ReelPlaceholder />}
          </ReelFrame>
          {(reel?.hasWatermark ?? !isPro) && (
            <Card isPadded={false}>
              <ListRow
                leading={<Mark size={32} />}
                title="Remove the watermark"
                subtitle="With Daymark Pro"
                onPress={() => openPaywall('reel')}
                style={styles.watermark}
              />
            </Card>
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  watermark: { paddingVertical: spacing.sm },
});
