import { useAdapters } from '@adapters/AdaptersContext';
import { formatShortRecipients, getSosRecipients } from '@core/safety/guardian';
import { useActiveTripId, useTripGuardian } from '@features/guardian/useTripGuardian';
import { useServices } from '@features/shell/ServicesContext';
import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { radii, shadows, spacing, touchTarget } from '@ui/tokens';
import { useIsLargeText } from '@ui/useFontScale';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const HEIGHT = touchTarget.recording;
const HANDLE_INSET = 4;
/** The share of the track beyond which letting go sends. */
const SEND_RATIO = 0.9;

/** Sends an SOS when its handle is let go at the far end. A screen reader's activation sends it. */
export function SosSlider({ isFloating = false }: { isFloating?: boolean }): ReactElement {
  const colors = useColors();
  const { system } = useAdapters();
  const { alerts } = useServices();
  const recipients = getSosRecipients(useTripGuardian(useActiveTripId()));
  const isLargeText = useIsLargeText();
  const isCompact = useIsShortScreen() || isLargeText;
  const shortCaption = `Tells ${formatShortRecipients(recipients)}`;
  const caption = `${shortCaption} where you are`;
  const [travelPx, setTravelPx] = useState(0);
  const [isSliding, setIsSliding] = useState(false);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const offsetPx = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: offsetPx.get() + HEIGHT }));

  function sendSos(): void {
    void alerts.sendSos();
    system.playHaptic('warning');
  }

  function startSliding(): void {
    setIsSliding(true);
    system.playHaptic('selection');
  }

  function changeEndState(hasReachedEnd: boolean): void {
    setIsAtEnd(hasReachedEnd);
    if (hasReachedEnd) system.playHaptic('selection');
  }

  const isInSendRange = (translationPx: number): boolean => {
    'worklet';
    return travelPx > 0 && translationPx >= travelPx * SEND_RATIO;
  };

  const pan = Gesture.Pan()
    .withTestId('sos-slider')
    .activeOffsetX(spacing.xs)
    .onStart(() => scheduleOnRN(startSliding))
    .onUpdate(({ translationX }) => {
      const hasReachedEnd = isInSendRange(translationX);
      if (hasReachedEnd !== isInSendRange(offsetPx.get()))
        scheduleOnRN(changeEndState, hasReachedEnd);
      offsetPx.set(Math.min(Math.max(translationX, 0), travelPx));
    })
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && isInSendRange(translationX)) scheduleOnRN(sendSos);
    })
    .onFinalize(() => {
      offsetPx.set(withSpring(0, { overshootClamping: true }));
      scheduleOnRN(setIsSliding, false);
      scheduleOnRN(setIsAtEnd, false);
    });

  return (
    <View
      accessible
      role="button"
      aria-label={`Send SOS. ${caption}`}
      accessibilityActions={[{ name: 'activate', label: 'Send SOS' }]}
      onAccessibilityAction={sendSos}
      onLayout={(event) => setTravelPx(event.nativeEvent.layout.width - HEIGHT)}
      style={[
        styles.track,
        { backgroundColor: colors.dangerContainer },
        isFloating && styles.floating,
      ]}
    >
      <View style={[styles.outline, { borderColor: colors.danger }]} />
      <View style={[styles.lines, isSliding && styles.hidden]}>
        <Text
          variant={isLargeText ? 'secondaryStrong' : 'bodyStrong'}
          color="danger"
          align="center"
          numberOfLines={1}
        >
          Slide to send SOS
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          style={isLargeText && styles.largeCaption}
        >
          {isCompact && recipients.alertPals ? shortCaption : caption}
        </Text>
      </View>
      <Icon name="chevron-double-right" color="danger" />
      <Animated.View
        style={[styles.fill, isSliding && { backgroundColor: colors.danger }, fillStyle]}
      >
        {isSliding && (
          <Text variant="bodyStrong" color="onDanger" numberOfLines={1} style={styles.hint}>
            {isAtEnd ? 'Let go to send' : 'Keep sliding'}
          </Text>
        )}
        <GestureDetector gesture={pan}>
          <View collapsable={false} style={styles.target}>
            <View
              style={[
                styles.handle,
                { backgroundColor: colors[isSliding ? 'onDanger' : 'danger'] },
              ]}
            >
              <Text
                variant="secondaryStrong"
                weight={800}
                color={isSliding ? 'danger' : 'onDanger'}
                allowFontScaling={false}
              >
                SOS
              </Text>
            </View>
          </View>
        </GestureDetector>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEIGHT,
    paddingLeft: HEIGHT,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    userSelect: 'none',
  },
  floating: { marginHorizontal: spacing.lg, marginBottom: spacing.md, boxShadow: shadows.floating },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: radii.pill,
    opacity: 0.4,
  },
  lines: {
    flex: 1,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  // Removes the leading between the lines, which would push them against the track's edges.
  largeCaption: { marginTop: -spacing.xs },
  hidden: { opacity: 0 },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  hint: { position: 'absolute', left: spacing.xl, right: HEIGHT },
  target: { width: HEIGHT, height: HEIGHT, padding: HANDLE_INSET },
  handle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
