import { useUnits } from '@features/shell/useSession';
import { getTotalField, MAIN_TOTALS } from '@features/trips/totalFields';
import { Icon } from '@ui/Icon';
import { Stat } from '@ui/Stat';
import { StatusDot } from '@ui/StatusDot';
import { useColors } from '@ui/theme';
import type { ColorName } from '@ui/tokens';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecording } from './useRecording';

const PALETTES = {
  surface: { value: 'text', unit: 'textMuted', recording: 'accent', paused: 'warning' },
  primary: {
    value: 'onPrimary',
    unit: 'onPrimary',
    recording: 'accentOnPrimary',
    paused: 'onPrimary',
  },
} satisfies Record<string, Record<string, ColorName>>;

/** The open day's state and three totals, on one line. */
export function OpenDayTotals({ background }: { background: keyof typeof PALETTES }): ReactElement {
  const palette = PALETTES[background];
  const dividerColor = useColors()[palette.value];
  const units = useUnits();
  const isPaused = useRecording((state) => state.openDay?.state === 'paused');
  const totals = useRecording((state) => state.totals);
  return (
    <View style={styles.row}>
      <View role="img" aria-label={isPaused ? 'Paused' : 'Recording'}>
        {isPaused ? (
          <Icon name="pause" size={18} color={palette.paused} />
        ) : (
          <StatusDot color={palette.recording} />
        )}
      </View>
      {MAIN_TOTALS.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: dividerColor }]} />}
          <Stat
            parts={getTotalField(name, totals, units).parts}
            size="small"
            align="center"
            color={palette.value}
            unitColor={palette.unit}
            style={styles.stat}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  stat: { flexGrow: 1 },
  divider: { width: 1, height: 20, opacity: 0.25 },
});
