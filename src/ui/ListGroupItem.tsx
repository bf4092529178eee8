import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from './Divider';
import { useColors } from './theme';
import { radii, spacing } from './tokens';

interface ListGroupItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  dividerInset?: number;
}

/** One row's part of a `ListGroup`, for a virtualised list, whose rows have no common parent. */
export function ListGroupItem({
  isFirst,
  isLast,
  dividerInset = spacing.lg,
  children,
}: ListGroupItemProps): ReactElement {
  const { surface, divider } = useColors();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: surface, borderColor: divider },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider inset={dividerInset} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});
