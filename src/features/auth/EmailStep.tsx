import { emailFormSchema } from '@core/account/inputSchemas';
import { useServices } from '@features/shell/ServicesContext';
import { zodResolver } from '@hookform/resolvers/zod';
import { getErrorMessage } from '@state/errorMessage';
import { Button } from '@ui/Button';
import { FormTextField } from '@ui/FormTextField';
import { Screen } from '@ui/Screen';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { StepIntroduction } from './StepIntroduction';

interface EmailStepProps {
  initialEmail: string;
  onBack: () => void;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onBack, onCodeSent }: EmailStepProps): ReactElement {
  const { session } = useServices();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(async ({ email }) => {
    try {
      await session.requestCode(email);
      onCodeSent(email);
    } catch (error) {
      setError('email', { message: getErrorMessage(error) });
    }
  });
  return (
    <Screen
      onBack={onBack}
      footer={<Button label="Send code" isLoading={formState.isSubmitting} onPress={submitForm} />}
    >
      <StepIntroduction title="Your e-mail address">
        We’ll send you a six-digit code. There’s no password to remember.
      </StepIntroduction>
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        icon="at"
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={formState.isSubmitting ? undefined : () => submitForm()}
      />
    </Screen>
  );
}
