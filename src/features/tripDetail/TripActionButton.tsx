import { Icon, type IconName } from '@ui/Icon';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const CIRCLE_SIZE = 52;
/** Fits the longest word of a label on one line. */
const MIN_WIDTH = 56;

interface TripActionButtonProps {
  icon: IconName;
  /** A line break in it is kept on screen and read as a space. */
  label: string;
  /** A short state under the label, such as the Guardian's name. */
  detail?: string;
  /** The feature is switched on. */
  isActive?: boolean;
  onPress: () => void;
}

/** One round action of `TripActions`. */
export function TripActionButton({
  icon,
  label,
  detail,
  isActive = false,
  onPress,
}: TripActionButtonProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isActive ? colors.accentContainer : colors.surfaceVariant;
  return (
    <Touchable
      aria-label={label.replace('\n', ' ')}
      accessibilityHint={detail ?? (isActive ? 'Switched on' : undefined)}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon name={icon} color={isActive ? 'accent' : 'text'} />
      </View>
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="captionStrong" color="accent" numberOfLines={1} style={styles.detail}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: MIN_WIDTH, alignItems: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
  },
  detail: { maxWidth: MIN_WIDTH },
});
