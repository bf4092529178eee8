import { useSessionStatus, useUser } from '@features/shell/useSession';
import { useAndroidBack } from '@ui/useAndroidBack';
import { type ReactElement, useState } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { ProfileStep } from './ProfileStep';
import { WelcomeStep } from './WelcomeStep';

type Step = 'welcome' | 'email' | 'code';

export function SignInScreen(): ReactElement {
  return useSessionStatus() === 'needsProfile' ? <ProfileStep /> : <CredentialSteps />;
}

function CredentialSteps(): ReactElement {
  const [step, setStep] = useState<Step>('welcome');
  const [email, setEmail] = useState(useUser()?.email ?? '');

  function showPreviousStep(): void {
    setStep(step === 'code' ? 'email' : 'welcome');
  }
  useAndroidBack(step !== 'welcome', showPreviousStep);

  switch (step) {
    case 'welcome':
      return <WelcomeStep onChooseEmail={() => setStep('email')} />;
    case 'email':
      return (
        <EmailStep
          initialEmail={email}
          onBack={showPreviousStep}
          onCodeSent={(sentEmail) => {
            setEmail(sentEmail);
            setStep('code');
          }}
        />
      );
    case 'code':
      return <CodeStep email={email} onBack={showPreviousStep} />;
  }
}
