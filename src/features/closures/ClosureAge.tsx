import { useAdapters } from '@adapters/AdaptersContext';
import { formatClosureAge, formatClosureExpiry } from '@core/route/closureText';
import type { Closure } from '@core/route/route';
import { Text } from '@ui/Text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ClosureAge({ closure }: { closure: Closure }): ReactElement {
  const nowMs = useAdapters().clock.getNowMs();
  return (
    <View>
      <Text variant="caption" color="textMuted">
        {formatClosureAge(closure, nowMs)}
      </Text>
      {closure.isPending ? (
        <Text variant="captionStrong" color="warning">
          Waiting to upload
        </Text>
      ) : (
        <Text variant="caption" color="textMuted">
          {formatClosureExpiry(closure, nowMs)}
        </Text>
      )}
    </View>
  );
}
