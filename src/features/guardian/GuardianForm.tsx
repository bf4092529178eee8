import { useAdapters } from '@adapters/AdaptersContext';
import {
  createGuardianFormSchema,
  DEFAULT_GUARDIAN_DRAFT,
  type GuardianDraft,
  type GuardianSettings,
  type TripGuardian,
} from '@core/safety/guardian';
import { SAFETY_LIMITS } from '@features/alerts/alertText';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useBackInterception } from '@features/shell/useBackInterception';
import { useRunAction } from '@features/shell/useRunAction';
import { useDiscardConfirmation } from '@features/trips/useDiscardConfirmation';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button } from '@ui/Button';
import { FormTextField } from '@ui/FormTextField';
import { Screen } from '@ui/Screen';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { useConfirm } from '@ui/useConfirm';
import { useSnackbar } from '@ui/useSnackbar';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { AlertSettingsFields } from './AlertSettingsFields';
import { GuardianStatus } from './GuardianStatus';
import { PermissionWarnings } from './PermissionWarnings';

interface GuardianFormProps {
  tripId: string;
  guardian: TripGuardian;
}

export function GuardianForm({ tripId, guardian }: GuardianFormProps): ReactElement {
  const { clock } = useAdapters();
  const { guardians } = useServices();
  const canSendSms = useStore(guardians.store, (state) => state.canSendSms);
  const runAction = useRunAction();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { control, handleSubmit, formState } = useForm<GuardianDraft, unknown, GuardianSettings>({
    resolver: zodResolver(createGuardianFormSchema(() => clock.getNowMs(), canSendSms)),
    // A Guardian that arrives from the server fills the fields that have not been edited.
    values: guardian.current ?? DEFAULT_GUARDIAN_DRAFT,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const isEdited = Object.keys(formState.dirtyFields).length > 0;
  const closeScreen = useDiscardConfirmation(isEdited, navigateBack);
  useBackInterception(isEdited, closeScreen);

  async function saveGuardian(settings: GuardianSettings): Promise<void> {
    await guardians.saveGuardian(tripId, settings);
    navigateBack();
  }

  function submitForm(): void {
    if (formState.isSubmitting) return;
    runAction(
      handleSubmit(saveGuardian, ({ name, contact, returnAtMs }) => {
        // Text fields scroll into view by taking the focus; the return time cannot.
        if (returnAtMs && !name && !contact) showSnackbar('Check your return date');
      }),
    );
  }

  async function removeGuardian(name: string): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message: 'Nobody will be told if you stop moving or don’t come back.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await guardians.removeGuardian(tripId);
    navigateBack();
  }

  const currentName = guardian.current?.name;
  return (
    <Screen
      title="Guardian"
      onBack={closeScreen}
      footer={
        <Button label="Save Guardian" isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <GuardianStatus guardian={guardian} />
      <PermissionWarnings />
      <Section label="Who to tell">
        <FormTextField
          control={control}
          name="name"
          label="Name"
          icon="account-outline"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="contact"
          label={canSendSms ? 'E-mail or phone' : 'E-mail'}
          icon="at"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Section>
      <AlertSettingsFields control={control} isNewGuardian={guardian.current === null} />
      <Text variant="secondary" color="textMuted" align="center">
        {SAFETY_LIMITS}
      </Text>
      {currentName !== undefined && (
        <Button
          label="Remove Guardian"
          variant="dangerOutline"
          size="medium"
          onPress={() => runAction(() => removeGuardian(currentName))}
        />
      )}
    </Screen>
  );
}
