import { useAdapters } from '@adapters/AdaptersContext';
import { useServices } from '@features/shell/ServicesContext';
import { getErrorMessage } from '@state/errorMessage';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import type { ReactElement } from 'react';

/** Apple's button appears once the server has said that it offers Apple sign-in. */
export function SignInButtons({ onChooseEmail }: { onChooseEmail: () => void }): ReactElement {
  const { anonymousApi, session } = useServices();
  const { authorization } = useAdapters();
  const methods = useQuery({
    queryKey: ['signInMethods'],
    queryFn: () =>
      anonymousApi.send({ endpoint: 'GET /auth/methods', acknowledgement: { field: 'hasApple' } }),
  });
  const appleSignIn = useMutation({ mutationFn: () => session.signInWithApple() });
  const hasApple = authorization.isSupported && methods.data?.hasApple === true;
  return (
    <>
      {appleSignIn.isError && (
        <Banner tone="warning" icon="alert-outline" message={getErrorMessage(appleSignIn.error)} />
      )}
      {hasApple && (
        <Button
          label="Continue with Apple"
          icon="apple"
          variant="apple"
          isLoading={appleSignIn.isPending}
          onPress={() => appleSignIn.mutate()}
        />
      )}
      <Button
        label="Continue with e-mail"
        icon="email-outline"
        variant={hasApple ? 'outline' : 'primary'}
        onPress={onChooseEmail}
      />
    </>
  );
}
