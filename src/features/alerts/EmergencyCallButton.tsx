import { useAdapters } from '@adapters/AdaptersContext';
import { Button, type ButtonVariant } from '@ui/Button';
import { useSnackbar } from '@ui/useSnackbar';
import type { ReactElement } from 'react';

/** Mobile networks route this number to the local emergency service in most countries. */
const EMERGENCY_NUMBER = '112';

export function EmergencyCallButton({
  variant = 'danger',
}: {
  variant?: ButtonVariant;
}): ReactElement {
  const { system } = useAdapters();
  const showSnackbar = useSnackbar();
  function openDialler(): void {
    system
      .openUrl(`tel:${EMERGENCY_NUMBER}`)
      .catch(() => showSnackbar(`We couldn’t start the call. Dial ${EMERGENCY_NUMBER} yourself.`));
  }
  return (
    <Button label="Call emergency services" icon="phone" variant={variant} onPress={openDialler} />
  );
}
