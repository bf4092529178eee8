import { useServices } from '@features/shell/ServicesContext';
import { Icon } from '@ui/Icon';
import { spacing, touchTarget } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { useIsLargeText } from '@ui/useFontScale';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { GpsStatus } from './GpsStatus';
import { OpenDayTotals } from './OpenDayTotals';
import { useRecording } from './useRecording';
import { useRecordWarning } from './useRecordWarning';

/**
 * For a short screen: a press switches between `children` and one line of totals. Until the first
 * press, it is collapsed whenever large text or a banner would leave too little of the map.
 */
export function CollapsibleFigures({ children }: PropsWithChildren): ReactElement {
  const isLargeText = useIsLargeText();
  const isOffRoute = useStore(useServices().following.store, (state) => state.offRoute !== null);
  const hasWarning = useRecordWarning() !== null;
  const isGpsWeak = useRecording((state) => state.gpsQuality === 'poor');
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean | null>(null);
  const isExpanded = isExpandedByUser ?? !(isLargeText || isOffRoute || hasWarning);
  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint={isExpanded ? 'Shows more of the map' : 'Shows altitude and grade'}
      onPress={() => setIsExpandedByUser(!isExpanded)}
      style={styles.target}
    >
      {isExpanded ? (
        children
      ) : (
        <>
          {isGpsWeak && <GpsStatus />}
          <View style={styles.row}>
            <OpenDayTotals background="surface" />
            <Icon name="chevron-up" color="textMuted" />
          </View>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTarget.minimum, justifyContent: 'center', gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
});
