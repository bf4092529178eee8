import { useServices } from '@features/shell/ServicesContext';
import type { PhotoImport } from '@state/photos/types';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { Icon } from '@ui/Icon';
import { ProgressBar } from '@ui/ProgressBar';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatImportTitle, listImportNotes } from './importText';

/** An import's progress, and then its result. */
export function ImportCard({ photoImport }: { photoImport: PhotoImport }): ReactElement {
  const { photos } = useServices();
  const { failures, isRunning, processedCount, totalCount } = photoImport;
  const hasFailures = failures.length > 0;
  const resultIcon = hasFailures ? 'alert-outline' : 'check-circle-outline';
  return (
    <Card isPadded={false} style={styles.card}>
      <Icon
        name={isRunning ? 'image-plus-outline' : resultIcon}
        color={hasFailures ? 'warning' : 'accent'}
      />
      <View role={isRunning ? undefined : 'status'} style={styles.lines}>
        <Text variant="bodyStrong">{formatImportTitle(photoImport)}</Text>
        {isRunning && <ProgressBar label="Import" progress={processedCount / totalCount} />}
        {listImportNotes(photoImport).map((note) => (
          <Text key={note} variant="secondary" color="textMuted">
            {note}
          </Text>
        ))}
      </View>
      <Button
        label={isRunning ? 'Stop' : 'OK'}
        variant="text"
        size="small"
        onPress={photos.closeImport}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingRight: spacing.xs,
  },
  lines: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
});
