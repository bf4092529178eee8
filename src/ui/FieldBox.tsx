import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radii, spacing } from './tokens';

interface FieldBoxProps extends PropsWithChildren {
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  isFocused?: boolean;
  isInvalid: boolean;
}

/** The outlined box that `TextField` and `SelectField` share. */
export function FieldBox({
  label,
  icon,
  trailing,
  isFocused = false,
  isInvalid,
  children,
}: FieldBoxProps): ReactElement {
  const colors = useColors();
  const validColor = isFocused ? colors.accent : colors.outline;
  const borderColor = isInvalid ? colors.warning : validColor;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor },
        (isFocused || isInvalid) && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
      ]}
    >
      {icon && <Icon name={icon} color="textMuted" />}
      <View style={styles.lines}>
        <Text aria-hidden variant="caption" color="textMuted">
          {label}
        </Text>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  lines: { flex: 1, paddingVertical: spacing.sm },
});
