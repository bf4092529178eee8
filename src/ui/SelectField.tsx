import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldBox } from './FieldBox';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  onPress: () => void;
}

/** Looks like a `TextField`, and opens a picker. */
export function SelectField({
  label,
  value,
  icon,
  hint,
  error,
  onPress,
}: SelectFieldProps): ReactElement {
  return (
    <View>
      <Touchable aria-label={`${label}: ${value}`} onPress={onPress}>
        <FieldBox
          label={label}
          icon={icon}
          isInvalid={error !== undefined}
          trailing={<Icon name="chevron-down" color="textMuted" />}
        >
          <Text variant="subtitle" weight={500} numberOfLines={2}>
            {value}
          </Text>
        </FieldBox>
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
