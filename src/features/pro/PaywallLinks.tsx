import { useAdapters } from '@adapters/AdaptersContext';
import { useSnackbar } from '@ui/useSnackbar';
import { Button } from '@ui/Button';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Purchase } from './usePurchase';

export function PaywallLinks({ purchase }: { purchase: Purchase }): ReactElement {
  const { configuration, system } = useAdapters();
  const showSnackbar = useSnackbar();

  function openPage(path: string): void {
    system
      .openUrl(configuration.apiUrl + path)
      .catch(() => showSnackbar('That page could not be opened.'));
  }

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
