import { useAdapters } from '@adapters/AdaptersContext';
import type { Day, Trip } from '@core/trip/trip';
import { openPaywall } from '@features/pro/openPaywall';
import { useIsPro } from '@features/pro/usePro';
import { navigateBack } from '@features/shell/navigateBack';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { Screen } from '@ui/Screen';
import { spacing } from '@ui/tokens';
import { useSnackbar } from '@ui/useSnackbar';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ReelPlaceholder } from './ReelPlaceholder';
import { ReelPreview } from './ReelPreview';
import { ReelPrivacyNote } from './ReelPrivacyNote';
import { ReelProblemState } from './ReelProblemState';
import { ReelProgress } from './ReelProgress';
import { ReelScopePicker } from './ReelScopePicker';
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

  function renderContent(): ReactElement {
    switch (state.phase) {
      case 'problem':
        return <ReelProblemState problem={state.problem} onRetry={startNow} />;
      case 'uploading':
        return (
          <EmptyState
            icon="cloud-upload-outline"
            title="Uploading first"
            message="The reel starts once your latest days and photos have uploaded."
            secondaryAction={{ label: 'Make it without them', onPress: startNow }}
          />
        );
      case 'rendering':
        return <ReelPlaceholder status={<ReelProgress progress={state.progress} />} />;
      case 'ready':
        return <ReelPreview key={state.reel.uri} uri={state.reel.uri} />;
    }
  }

  const hasFrame = state.phase === 'rendering' || state.phase === 'ready';
  const footer = (
    <>
      <ReelPrivacyNote tripId={trip.id} isReady={reel !== null} />
      <Button
        label="Export and share"
        icon="export-variant"
        isDisabled={!reel}
        onPress={exportReel}
      />
    </>
  );
  return (
    <Screen
      title={REEL_SCREEN_TITLE}
      onClose={navigateBack}
      contentStyle={styles.content}
      footer={hasFrame && footer}
    >
      {days.length > 1 && (
        <ReelScopePicker days={days} selectedDay={selectedDay} onChange={setDayId} />
      )}
      {renderContent()}
      {hasFrame && (reel?.hasWatermark ?? !isPro) && (
        <Button
          label="Remove the watermark with Pro"
          variant="text"
          size="small"
          onPress={() => openPaywall('reel')}
          style={styles.watermark}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  watermark: { marginTop: -spacing.lg },
});
