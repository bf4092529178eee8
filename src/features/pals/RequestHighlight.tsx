import { formatTimeLeft, type MeetRequest } from '@core/pals/meetRequest';
import { formatPalSubject } from '@core/pals/pal';
import { ContourTexture } from '@ui/ContourTexture';
import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PalAvatar } from './PalAvatar';

interface RequestHighlightProps {
  /** Accepted, or waiting for the traveller's answer. */
  request: MeetRequest;
  nowMs: number;
}

function describeRequest(request: MeetRequest, nowMs: number): [title: string, detail: string] {
  if (request.state !== 'accepted') {
    const detail = request.message === '' ? 'Accept or decline' : `“${request.message}”`;
    return [`${formatPalSubject(request)} asked to meet`, detail];
  }
  const detail = request.isStopPending
    ? 'Stopping…'
    : `Sharing positions · ${formatTimeLeft(request, nowMs)}`;
  return [`Meeting ${request.isAnonymous ? 'a traveller' : request.name}`, detail];
}

export function RequestHighlight({ request, nowMs }: RequestHighlightProps): ReactElement {
  const [title, detail] = describeRequest(request, nowMs);
  const path = request.state === 'accepted' ? `/meet/${request.id}` : '/pals/inbox';
  return (
    <Touchable
      onPress={() => router.navigate(path)}
      style={[styles.row, { backgroundColor: useColors().primary }]}
    >
      <ContourTexture color="onPrimary" opacity={0.16} />
      <PalAvatar pal={request} isHighlighted />
      <View style={styles.lines}>
        <Text variant="bodyStrong" color="onPrimary">
          {title}
        </Text>
        <Text variant="secondary" color="onPrimary" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      <Icon name="chevron-right" color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  lines: { flex: 1, gap: 2 },
});
