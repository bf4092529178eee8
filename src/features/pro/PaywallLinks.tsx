import { useOpenServerPage } from '@features/shell/useOpenServerPage';
import { Button } from '@ui/Button';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Purchase } from './usePurchase';

export function PaywallLinks({ purchase }: { purchase: Purchase }): ReactElement {
  const openPage = useOpenServerPage();
  return (
    <View style={styles.row}>
      <Button
        label="Restore purchases"
        variant="text"
        size="small"
        isLoading={purchase.runningAction === 'restore'}
        isDisabled={purchase.runningAction === 'purchase'}
        onPress={purchase.restorePurchase}
      />
      <Button label="Terms" variant="text" size="small" onPress={() => openPage('/terms')} />
      <Button label="Privacy" variant="text" size="small" onPress={() => openPage('/privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
