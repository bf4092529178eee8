import {
  getAltitudeParts,
  getDistanceParts,
  METRES_PER_UNIT,
  SHORT_UNITS,
} from '@core/format/quantity';
import type { TripStats } from '@core/tripStats/tripStats';
import type { Units } from '@core/units';
import { CumulativeChart } from '@features/charts/CumulativeChart';
import { DayBarChart } from '@features/charts/DayBarChart';
import type { DaySeries } from '@features/charts/dayScales';
import { TripProfileChart } from '@features/charts/TripProfileChart';
import { useUnits } from '@features/shell/useSession';
import { Card } from '@ui/Card';
import { Divider } from '@ui/Divider';
import { Stat } from '@ui/Stat';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { useIsLargeText } from '@ui/useFontScale';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { listAverageFields, listRecordFields, type StatField } from './statFields';

/** Up to this many days, the two bar charts share a row if the phone is wide enough for their titles. */
const MAX_PAIRED_DAY_COUNT = 4;

function buildSeries(
  { days }: TripStats,
  units: Units,
): Record<'distance' | 'climb' | 'cumulative', DaySeries> {
  const distance: DaySeries = {
    name: 'Distance per day',
    valuesM: days.map((day) => day.distanceM),
    metresPerUnit: METRES_PER_UNIT[units],
    getParts: (valueM) => getDistanceParts(valueM, units),
  };
  const climb: DaySeries = {
    name: 'Climb per day',
    valuesM: days.map((day) => day.climbM),
    metresPerUnit: METRES_PER_UNIT[SHORT_UNITS[units]],
    getParts: (valueM) => getAltitudeParts(valueM, units),
  };
  const valuesM = days.map((day) => day.cumulativeDistanceM);
  return { distance, climb, cumulative: { ...distance, name: 'Total distance', valuesM } };
}

export const StatsCard = memo(function StatsCard({ stats }: { stats: TripStats }): ReactElement {
  const units = useUnits();
  const series = useMemo(() => buildSeries(stats, units), [stats, units]);
  const dayCount = stats.days.length;
  const isLargeText = useIsLargeText();
  const barStyle =
    dayCount <= MAX_PAIRED_DAY_COUNT && !isLargeText ? styles.pairedBars : styles.wideBars;
  return (
    <Card style={styles.card}>
      {dayCount > 1 && (
        <>
          <View style={styles.bars}>
            {[series.distance, series.climb].map((item) => (
              <View key={item.name} style={barStyle}>
                <DayBarChart series={item} />
              </View>
            ))}
          </View>
          {stats.dayProfiles.length > 0 && <Divider />}
        </>
      )}
      <TripProfileChart days={stats.dayProfiles} />
      {dayCount > 1 && (
        <>
          <Divider />
          <CumulativeChart series={series.cumulative} />
        </>
      )}
      <FieldGrid title="Records" fields={listRecordFields(stats, units)} />
      {dayCount > 1 && <FieldGrid title="Averages" fields={listAverageFields(stats, units)} />}
    </Card>
  );
});

function FieldGrid({ title, fields }: { title: string; fields: StatField[] }): ReactElement {
  return (
    <>
      <Divider />
      <View style={styles.grid}>
        <Text role="heading" variant="secondaryStrong" style={styles.title}>
          {title}
        </Text>
        {fields.map(({ label, parts }) => (
          <Stat key={label} label={label} parts={parts} size="small" style={styles.field} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  bars: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.lg },
  pairedBars: { flexGrow: 1, flexBasis: 142 },
  wideBars: { width: '100%' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  title: { width: '100%' },
  field: { minWidth: '50%' },
});
