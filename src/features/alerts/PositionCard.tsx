import { useAdapters } from '@adapters/AdaptersContext';
import { formatTimeAgo } from '@core/format/dateTime';
import { formatAltitude, formatCoordinates } from '@core/format/quantity';
import type { AlertPosition } from '@core/safety/nearbyAlert';
import { useRunAction } from '@features/shell/useRunAction';
import { useUnits } from '@features/shell/useSession';
import { Card } from '@ui/Card';
import { Divider } from '@ui/Divider';
import { Icon, type IconName } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { useIsLargeText } from '@ui/useFontScale';
import { useSnackbar } from '@ui/useSnackbar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNowMs } from './useNowMs';

const AGE_INTERVAL_MS = 15_000;

interface PositionCardProps {
  position: AlertPosition;
  batteryPercent?: number | null;
}

function formatDegrees(degrees: number, positive: string, negative: string): string {
  return `${Math.abs(degrees).toFixed(5)}° ${degrees < 0 ? negative : positive}`;
}

/** Coordinates in type large enough to read out, with the age of the fix. */
export function PositionCard({ position, batteryPercent = null }: PositionCardProps): ReactElement {
  const { sharing } = useAdapters();
  const units = useUnits();
  const nowMs = useNowMs(AGE_INTERVAL_MS);
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  const variant = useIsLargeText() ? 'headline' : 'display';
  const { lat, lon, altM, accuracyM, timeMs } = position;
  const age = timeMs === null ? 'Time unknown' : formatTimeAgo(timeMs, nowMs);
  const accuracy = accuracyM === null ? '' : `, ±${formatAltitude(accuracyM, units)}`;

  async function copyPosition(): Promise<void> {
    await sharing.copyText(formatCoordinates(position));
    showSnackbar('Position copied');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <View accessible style={styles.coordinates}>
          {[formatDegrees(lat, 'N', 'S'), formatDegrees(lon, 'E', 'W')].map((line) => (
            <Text key={line} variant={variant} numberOfLines={1} adjustsFontSizeToFit>
              {line}
            </Text>
          ))}
        </View>
        <IconButton
          icon="content-copy"
          label="Copy position"
          color="accent"
          onPress={() => runAction(copyPosition)}
        />
      </View>
      <Divider />
      <View style={styles.facts}>
        {altM !== null && <Fact icon="image-filter-hdr" text={formatAltitude(altM, units)} />}
        <Fact icon="crosshairs-gps" text={age + accuracy} />
        {batteryPercent !== null && (
          <Fact icon="battery-50" text={`${Math.round(batteryPercent)}%`} />
        )}
      </View>
    </Card>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} color="textMuted" />
      <Text variant="secondaryStrong">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  top: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.sm },
  coordinates: { flex: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
