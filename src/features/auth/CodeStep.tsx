import { codeFormSchema, SIGN_IN_CODE_LENGTH } from '@core/account/inputSchemas';
import { isRefusal } from '@data/api/apiError';
import { useServices } from '@features/shell/ServicesContext';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '@state/errorMessage';
import { Button } from '@ui/Button';
import { Screen } from '@ui/Screen';
import { Text } from '@ui/Text';
import { useHaptics } from '@ui/useHaptics';
import { useSnackbar } from '@ui/useSnackbar';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { CodeInput } from './CodeInput';
import { StepIntroduction } from './StepIntroduction';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_S = 30;

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactElement {
  const { session } = useServices();
  const showSnackbar = useSnackbar();
  const playHaptic = useHaptics();
  const { remainingS, restartCountdown } = useCountdown(RESEND_DELAY_S);
  const { control, handleSubmit, setError, setValue, clearErrors, reset, formState } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  const submitForm = handleSubmit(async ({ code }) => {
    try {
      await session.verifyCode(email, code);
      playHaptic('success');
    } catch (error) {
      playHaptic('warning');
      // After a connection failure the digits stay, since they may be right.
      if (isRefusal(error)) setValue('code', '');
      setError('code', { message: getErrorMessage(error) });
    }
  });

  const resend = useMutation({
    mutationFn: () => session.requestCode(email),
    onSuccess: () => {
      reset();
      restartCountdown();
      showSnackbar('We’ve sent a new code.');
    },
    onError: (error) => setError('code', { message: getErrorMessage(error) }),
  });

  function changeCode(code: string): void {
    if (formState.isSubmitting || code === field.value) return;
    clearErrors();
    field.onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH) void submitForm();
  }

  return (
    <Screen
      onBack={onBack}
      footer={<Button label="Sign in" isLoading={formState.isSubmitting} onPress={submitForm} />}
    >
      <StepIntroduction title="Check your inbox">
        Enter the code we sent to <Text variant="bodyStrong">{email}</Text>. It works for 10
        minutes.
      </StepIntroduction>
      <CodeInput code={field.value} error={fieldState.error?.message} onChange={changeCode} />
      {remainingS > 0 ? (
        <Text variant="secondary" color="textMuted" align="center">
          Nothing yet? Look in your spam folder, or send a new code in {remainingS} s.
        </Text>
      ) : (
        <Button
          label="Send a new code"
          variant="text"
          size="medium"
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
    </Screen>
  );
}
