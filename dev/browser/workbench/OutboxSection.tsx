import { mdiEmailOutline } from '@mdi/js';
import { useEffect, useState, type ReactElement } from 'react';

import { DEMO_EMAIL } from '../../demo/demoAccount';
import type { SignInCode } from '../../simulator/serverControl';
import { Section, type SectionProps } from './controls';

const POLL_INTERVAL_MS = 1500;

export function OutboxSection({ simulator: { server } }: SectionProps): ReactElement {
  const [signInCode, setSignInCode] = useState<SignInCode | null>(null);
  const [isServerReachable, setIsServerReachable] = useState(true);

  useEffect(() => {
    async function pollOutbox(): Promise<void> {
      try {
        setSignInCode(await server.findSignInCode());
        setIsServerReachable(true);
      } catch {
        setIsServerReachable(false);
      }
    }
    const intervalId = setInterval(() => void pollOutbox(), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [server]);

  return (
    <Section title="Sign-in" icon={mdiEmailOutline}>
      <p>
        Use <code>{DEMO_EMAIL}</code> for the demo trips, or any other address for a new account.
      </p>
      <div className="row">
        <output className="figure" aria-label="Newest sign-in code">
          {signInCode?.code ?? '––––––'}
        </output>
        <a href={server.outboxPageUrl} target="_blank" rel="noreferrer">
          Open the outbox
        </a>
      </div>
      {signInCode && <p>Newest code, sent to {signInCode.to}</p>}
      {!isServerReachable && <p role="alert">The development server is not answering.</p>}
    </Section>
  );
}
