import { getPalIdentity } from '@core/pals/pal';
import { useUser } from '@features/shell/useSession';
import { Card } from '@ui/Card';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PalHeading } from './PalHeading';

const EXAMPLE = { distanceM: 1500, dayNumber: 2, lastSeenMin: 3, isSameRoute: true };

/** The traveller's own row in someone else's list, with example figures. */
export function PalPreview(): ReactElement {
  const user = useUser();
  const identity = getPalIdentity(user?.displayName ?? null, user?.anonymousDefault ?? false);
  return (
    <Card style={styles.card}>
      <PalHeading pal={{ ...EXAMPLE, ...identity }} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
