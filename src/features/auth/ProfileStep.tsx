import { useAdapters } from '@adapters/AdaptersContext';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { Button } from '@ui/Button';
import { Screen } from '@ui/Screen';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { DisplayNameField } from './DisplayNameField';
import { StepIntroduction } from './StepIntroduction';
import { UnitsControl } from './UnitsControl';
import { useProfileForm } from './useProfileForm';

/** Asks a new account for its name and units. Back signs out, to use another address. */
export function ProfileStep(): ReactElement {
  const { system } = useAdapters();
  const { session } = useServices();
  const runAction = useRunAction();
  const { control, isSaving, saveProfile } = useProfileForm({
    displayName: '',
    units: system.getLocaleUnits(),
  });
  return (
    <Screen
      onBack={() => runAction(() => session.signOut())}
      footer={<Button label="Continue" isLoading={isSaving} onPress={saveProfile} />}
    >
      <StepIntroduction title="Before you set off">
        Two quick things. You can change both later in Settings.
      </StepIntroduction>
      <DisplayNameField control={control} />
      <Controller
        control={control}
        name="units"
        render={({ field }) => <UnitsControl units={field.value} onChange={field.onChange} />}
      />
    </Screen>
  );
}
