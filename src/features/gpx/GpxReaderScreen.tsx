import { navigateBack } from '@features/shell/navigateBack';
import { useRunAction } from '@features/shell/useRunAction';
import type { GpxReader } from '@state/routes/types';
import { Avatar } from '@ui/Avatar';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { ProgressBar } from '@ui/ProgressBar';
import { Screen } from '@ui/Screen';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

interface GpxReaderScreenProps<Result> {
  title: string;
  /** The heading over the cause of a failure. */
  errorTitle: string;
  reader: GpxReader<Result>;
  /** Returns the whole screen for a file that has been read. */
  renderResult: (result: Result) => ReactElement;
}

/** The progress or failure of `reader`. Leaving the screen cancels it. */
export function GpxReaderScreen<Result>(props: GpxReaderScreenProps<Result>): ReactElement {
  const { title, errorTitle, reader, renderResult } = props;
  const state = useStore(reader.store);
  const runAction = useRunAction();
  const pickDocument = (): void => runAction(reader.pickDocument);
  useEffect(() => reader.reset, [reader]);
  if (state.status === 'ready') return renderResult(state.result);
  return (
    <Screen title={title} onClose={navigateBack}>
      {state.status === 'idle' && (
        <EmptyState
          title="Open a GPX file"
          message="Most route planners, watches and bike computers can export one."
          action={{ label: 'Choose a file', onPress: pickDocument }}
        />
      )}
      {state.status === 'failed' && (
        <EmptyState
          icon="file-alert-outline"
          tone="warning"
          title={errorTitle}
          message={state.detail}
          action={{ label: 'Choose another file', onPress: pickDocument }}
        />
      )}
      {state.status === 'reading' && (
        <View style={styles.reading}>
          <Avatar icon="file-marker-outline" tone="accent" size={88} />
          <View style={styles.lines}>
            <Text role="heading" variant="headline" align="center">
              Reading your file
            </Text>
            <Text color="textMuted" align="center" numberOfLines={2}>
              {state.fileName}
            </Text>
            <ProgressBar label="Reading your file" progress={state.progress} />
            <Button label="Cancel" variant="text" size="medium" onPress={navigateBack} />
          </View>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  reading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  lines: { width: '100%', maxWidth: 360, gap: spacing.md },
});
