import { formatClosureTitle } from '@core/route/closureText';
import type { Closure } from '@core/route/route';
import { useUnits } from '@features/shell/useSession';
import type { RouteContent } from '@state/routes/types';
import { Badge } from '@ui/Badge';
import { Card } from '@ui/Card';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClosureAge } from './ClosureAge';
import { ClosurePhoto } from './ClosurePhoto';

interface ClosureCardProps {
  content: RouteContent;
  closure: Closure;
  onPress: () => void;
}

export function ClosureCard({ content, closure, onPress }: ClosureCardProps): ReactElement {
  const title = formatClosureTitle(closure, content, useUnits());
  return (
    <Card isPadded={false}>
      <Touchable onPress={onPress} style={styles.row}>
        <ClosurePhoto routeId={content.route.id} closure={closure} style={styles.photo} />
        <View style={styles.lines}>
          <Badge label={title} tone="warning" icon="alert-outline" style={styles.badge} />
          {closure.note !== '' && (
            <Text variant="secondary" numberOfLines={4}>
              {closure.note}
            </Text>
          )}
          <ClosureAge closure={closure} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  photo: { width: '32%', minHeight: 108 },
  lines: { flex: 1, gap: spacing.sm, justifyContent: 'space-between' },
  badge: { alignSelf: 'flex-start', maxWidth: '100%' },
});
