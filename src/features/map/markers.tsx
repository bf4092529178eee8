import type { MapMarker } from '@adapters/map';
import type { Position } from '@core/position';
import { Text } from '@ui/Text';
import { mapColors, radii, shadows } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export const DAY_MARKER_SIZE = 24;

function createMarker(id: string, position: Position, element: ReactElement): MapMarker {
  return { id, position, anchor: 'center', element };
}

export function createStartMarker(position: Position): MapMarker {
  return createMarker('start', position, <View style={styles.start} />);
}

export function createDayEndMarker(dayNumber: number, position: Position): MapMarker {
  return createMarker(
    `day-end-${dayNumber}`,
    position,
    <View aria-hidden style={styles.dayEnd}>
      <Text variant="captionStrong" allowFontScaling={false} style={styles.dayNumber}>
        {dayNumber}
      </Text>
    </View>,
  );
}

export function createPositionMarker(position: Position): MapMarker {
  return createMarker(
    'position',
    position,
    <View accessible role="img" aria-label="Your position" style={styles.halo}>
      <View style={[styles.dot, { backgroundColor: mapColors.position }]} />
    </View>,
  );
}

/** The point of a track that is selected on its elevation profile. */
export function createSelectionMarker(position: Position): MapMarker {
  return createMarker(
    'selection',
    position,
    <View
      accessible
      role="img"
      aria-label="Selected point"
      style={[styles.dot, { backgroundColor: mapColors.marker }]}
    />,
  );
}

const circle = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.pill,
} as const;

const styles = StyleSheet.create({
  start: {
    ...circle,
    width: 16,
    height: 16,
    borderWidth: 3,
    borderColor: mapColors.marker,
    backgroundColor: mapColors.onMarker,
  },
  dayEnd: {
    ...circle,
    minWidth: DAY_MARKER_SIZE,
    height: DAY_MARKER_SIZE,
    paddingHorizontal: 3,
    borderWidth: 2,
    borderColor: mapColors.onMarker,
    backgroundColor: mapColors.marker,
  },
  dayNumber: { color: mapColors.onMarker },
  halo: { ...circle, width: 48, height: 48, backgroundColor: mapColors.positionHalo },
  dot: {
    ...circle,
    width: 22,
    height: 22,
    borderWidth: 3.5,
    borderColor: mapColors.onMarker,
    boxShadow: shadows.floating,
  },
});
