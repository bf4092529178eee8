import { mdiBellOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SystemCards } from '../SystemCards';
import { Section, type SectionProps } from './controls';

export function OutputSection({ simulator }: SectionProps): ReactElement {
  const { copiedText, sharedText } = useStore(simulator.output);
  const lastSystemRequest = useStore(simulator.store, (state) => state.lastSystemRequest);
  return (
    <Section title="Lock Screen and notifications" icon={mdiBellOutline}>
      <SystemCards simulator={simulator} />
      <OutputLine label="Copied" text={copiedText} />
      <OutputLine label="Shared" text={sharedText} />
      <OutputLine label="Opened" text={lastSystemRequest} />
    </Section>
  );
}

function OutputLine({ label, text }: { label: string; text: string | null }): ReactElement | null {
  if (text === null) return null;
  const url = /https?:\/\/\S+/.exec(text)?.[0];
  return (
    <p>
      {label}: <code>{text}</code>{' '}
      {url && (
        <a href={url} target="_blank" rel="noreferrer">
          Open the link
        </a>
      )}
    </p>
  );
}
