import { Card } from '@ui/Card';
import { Divider } from '@ui/Divider';
import { Stat, type StatPart } from '@ui/Stat';
import { type ColorName, spacing } from '@ui/tokens';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface Figure {
  label: string;
  parts: StatPart;
  color?: ColorName;
}

export function FigureCard({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <Card isPadded={false} style={styles.card}>
      {figures.map((figure, index) => (
        <Fragment key={figure.label}>
          {index > 0 && <Divider isVertical />}
          <Stat {...figure} size="small" align="center" style={styles.stat} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: spacing.md },
  stat: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
