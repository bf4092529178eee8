import { formatTimeAgo } from '@core/format/dateTime';
import { describeRelativePosition, formatTimeLeft, type MeetRequest } from '@core/pals/meetRequest';
import { MapAppBar } from '@features/map/MapAppBar';
import { useFocusedRecording } from '@features/record/useFocusedRecording';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useUnits, useUser } from '@features/shell/useSession';
import type { MeetingPosition } from '@state/pals/types';
import type { UseQueryResult } from '@tanstack/react-query';
import { Badge } from '@ui/Badge';
import { Button } from '@ui/Button';
import { ListRow } from '@ui/ListRow';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MeetingMap } from './MeetingMap';
import { ModerationButton } from './ModerationButton';
import { PalAvatar } from './PalAvatar';
import { QueryProblem } from './QueryProblem';
import { useOpenDayId } from './usePals';

interface MeetingViewProps {
  request: MeetRequest;
  query: UseQueryResult<MeetingPosition | null>;
  nowMs: number;
  onOpenMenu: () => void;
}

/** An accepted request: both travellers on the map, above the way to stop. */
export function MeetingView({ request, query, nowMs, onOpenMenu }: MeetingViewProps): ReactElement {
  const { pals } = useServices();
  const runAction = useRunAction();
  const units = useUnits();
  const backgroundColor = useColors().background;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const isVisible = useUser()?.isVisibleToPals === true;
  const isPresent = useOpenDayId() !== null && isVisible;
  const ownPosition = useFocusedRecording((state) => state.position);
  const palPosition = (isPresent && query.data) || null;

  function describeStatus(): string {
    if (!isVisible) return 'Paused while you’re hidden from pals';
    if (!isPresent) return 'Paused until you start a day';
    if (!palPosition) return query.isSuccess ? 'Not out right now' : 'Looking for them…';
    return `Seen ${formatTimeAgo(Date.parse(palPosition.updatedAt), nowMs)}`;
  }

  return (
    <View style={[styles.fill, { backgroundColor }]}>
      <View style={styles.fill}>
        <MeetingMap
          pal={request}
          palPosition={palPosition}
          ownPosition={ownPosition}
          bottomInset={radii.xl}
        />
      </View>
      <MapAppBar title={request.name} isCollapsed={false} actions={[]} onBack={navigateBack} />
      <View style={[styles.panel, { backgroundColor, paddingBottom }]}>
        <ScrollView contentContainerStyle={styles.details}>
          <ListRow
            leading={<PalAvatar pal={request} isHighlighted />}
            title={request.name}
            subtitle={describeStatus()}
            trailing={<ModerationButton name={request.name} onPress={onOpenMenu} />}
            style={styles.heading}
          />
          {ownPosition && palPosition && (
            <Text variant="headline">
              {describeRelativePosition(ownPosition, palPosition, units)}
            </Text>
          )}
          <QueryProblem query={query} contentName="their position" hasContent />
          <View style={styles.status}>
            <Badge icon="clock-outline" label={formatTimeLeft(request, nowMs)} />
            <Text variant="caption" color="textMuted" style={styles.fill}>
              Only while you both have a day open.
            </Text>
          </View>
          {request.message !== '' && <Text numberOfLines={10}>“{request.message}”</Text>}
        </ScrollView>
        <Button
          label="Stop sharing"
          icon="eye-off-outline"
          onPress={() => runAction(() => pals.stopMeeting(request.id))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    maxHeight: '60%',
    gap: spacing.lg,
    marginTop: -radii.xl,
    padding: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  details: { gap: spacing.md },
  heading: { marginRight: -spacing.sm, paddingHorizontal: 0, paddingVertical: 0 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
