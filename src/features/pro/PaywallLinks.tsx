import { useOpenServerPage } from '@features/shell/useOpenServerPage';
import { Button } from '@ui/Button';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsPro } from './usePro';
import type { Purchase } from './usePurchase';

export function PaywallLinks({ purchase }: { purchase: Purchase }): ReactElement {
  const openPage = useOpenServerPage();
  const isPro = useIsPro();
  return (
    <View style={styles.row}>
      {!isPro && (
        <Button
          label="Restore purchases"
          variant="text"
          size="small"
          isLoading={purchase.runningAction === 'restore'}
          isDisabled={purchase.runningAction === 'purchase'}
          onPress={purchase.restorePurchase}
        />
      )}
      <View style={styles.row}>
        <Button label="Terms" variant="text" size="small" onPress={() => openPage('/terms')} />
        <Button label="Privacy" variant="text" size="small" onPress={() => openPage('/privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
