import { formatDayDate } from '@core/format/dateTime';
import { getDayColor } from '@core/map/trackOverlays';
import type { Day } from '@core/trip/trip';
import { ProfileThumbnail } from '@features/charts/ProfileThumbnail';
import { TimelinePhotos } from '@features/photos/TimelinePhotos';
import { DayStateBadge } from '@features/trips/DayStateBadge';
import { InlineTotals } from '@features/trips/InlineTotals';
import { formatDayTitle } from '@features/trips/tripText';
import { useLiveDayTotals } from '@features/trips/useLiveTotals';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { mapColors, radii, spacing } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const NUMBER_SIZE = 30;

/** One day of the timeline. */
export const DayRow = memo(function DayRow({ day }: { day: Day }): ReactElement {
  const totals = useLiveDayTotals(day);
  const color = getDayColor(day.dayNumber, mapColors);
  return (
    <Touchable onPress={() => router.navigate(`/days/${day.id}`)} style={styles.row}>
      <View style={styles.timeline}>
        <View
          role="img"
          aria-label={`Day ${day.dayNumber}`}
          style={[styles.number, { backgroundColor: useColors().primary }]}
        >
          <Text
            variant={day.dayNumber < 100 ? 'secondaryStrong' : 'captionStrong'}
            color="onPrimary"
            allowFontScaling={false}
          >
            {day.dayNumber}
          </Text>
        </View>
        <View style={[styles.connector, { backgroundColor: color }]} />
      </View>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {formatDayTitle(day)}
          </Text>
          {day.state === 'ended' ? (
            <Text variant="caption" color="textMuted" style={styles.date}>
              {formatDayDate(day.startedAtMs, day.timeZone)}
            </Text>
          ) : (
            <DayStateBadge state={day.state} />
          )}
        </View>
        <InlineTotals totals={totals} />
        {day.note ? (
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {day.note}
          </Text>
        ) : null}
        <View style={styles.media}>
          {day.profile.length >= 2 && <ProfileThumbnail profile={day.profile} color={color} />}
          <TimelinePhotos day={day} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  timeline: { alignItems: 'center', gap: spacing.xs },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  connector: { flex: 1, width: 3, borderRadius: radii.pill },
  content: { flex: 1, gap: spacing.xs, paddingTop: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  date: { paddingTop: spacing.xs },
  media: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
});
