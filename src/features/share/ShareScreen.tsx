import type { Trip } from '@core/trip/trip';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useUser } from '@features/shell/useSession';
import type { Share } from '@state/share/types';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { EmptyState } from '@ui/EmptyState';
import { ListGroup } from '@ui/ListGroup';
import { Screen } from '@ui/Screen';
import { SwitchRow } from '@ui/SwitchRow';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { useConfirm } from '@ui/useConfirm';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingShareBanner } from './PendingShareBanner';
import { ShareLink } from './ShareLink';
import { SharePreview } from './SharePreview';
import { useShare } from './useShare';

export function ShareScreen({ trip }: { trip: Trip }): ReactElement {
  const { shares } = useServices();
  const { share, canShare } = useShare(trip);
  useEffect(() => void shares.refreshShares(), [shares]);
  return (
    <Screen title="Share live map" onClose={navigateBack}>
      {canShare ? (
        <ShareControls trip={trip} share={share} />
      ) : (
        <EmptyState
          icon="flag-checkered"
          tone="neutral"
          title="This trip has finished"
          message="A live map ends a day after its trip. Reopen the trip to share it live again."
          action={{ label: 'Back to the trip', onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}

function ShareControls({ trip, share }: { trip: Trip; share: Share | undefined }): ReactElement {
  const { shares } = useServices();
  const displayName = useUser()?.displayName;
  const runAction = useRunAction();
  const confirm = useConfirm();
  const isRevoking = share?.status === 'revoking';
  const isOn = share !== undefined && !isRevoking;

  async function confirmAndRevoke(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Revoke this link?',
      message:
        'It will stop working for everyone who has it. If you share again, you get a new link.',
      confirmLabel: 'Revoke',
      cancelLabel: 'Keep sharing',
      isDestructive: true,
    });
    if (isConfirmed) await shares.revokeShare(trip.id);
  }

  return (
    <>
      <Card isPadded={false}>
        <SharePreview tripId={trip.id} isOn={share !== undefined} />
        <SwitchRow
          title={isRevoking ? 'Switching off' : `Live map is ${isOn ? 'on' : 'off'}`}
          subtitle="Your exact position, track and photos"
          value={isOn}
          isDisabled={isRevoking}
          onChange={() => runAction(isOn ? confirmAndRevoke : () => shares.startShare(trip.id))}
        />
      </Card>
      {share ? (
        <PendingShareBanner share={share} />
      ) : (
        <>
          <Button
            label="Create a link"
            icon="link-variant"
            onPress={() => runAction(() => shares.startShare(trip.id))}
          />
          <Text variant="secondary" color="textMuted" align="center">
            Family and friends can then follow you in any browser.
          </Text>
        </>
      )}
      {isOn && (
        <>
          {share.url !== null && <ShareLink url={share.url} />}
          <ListGroup>
            <SwitchRow
              icon="incognito"
              title="Hide my name"
              subtitle={`Show “Traveller” instead of ${displayName}`}
              value={share.anonymous}
              onChange={(anonymous) => runAction(() => shares.setAnonymous(trip.id, anonymous))}
            />
          </ListGroup>
          <View style={styles.revoke}>
            <Button
              label="Revoke link"
              icon="link-variant-off"
              variant="dangerOutline"
              size="medium"
              onPress={() => runAction(confirmAndRevoke)}
            />
            <Text variant="caption" color="textMuted" align="center">
              It also ends by itself a day after you finish the trip.
            </Text>
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ revoke: { gap: spacing.sm, marginTop: 'auto' } });
