import type { ReactElement, ReactNode } from 'react';

import { chooseFiles } from '../adapters/chooseFiles';
import type { BrowserSimulator } from '../browserSimulator';
import { Icon } from '../Icon';

export interface SectionProps {
  simulator: BrowserSimulator;
}

export function Section(props: { title: string; icon: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={props.title}>
      <h2>
        <Icon path={props.icon} /> {props.title}
      </h2>
      {props.children}
    </section>
  );
}

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: [value: Value, label: string][];
  value: Value;
  onChange: (value: Value) => void;
}

export function Choice<Value extends string | number>(props: ChoiceProps<Value>): ReactElement {
  return (
    <div className="row" role="group" aria-label={props.label}>
      {props.label}
      <span className="segments">
        {props.options.map(([value, label]) => (
          <button
            key={label}
            aria-pressed={value === props.value}
            onClick={() => props.onChange(value)}
          >
            {label}
          </button>
        ))}
      </span>
    </div>
  );
}

export function FileButton(props: { label: string; onChoose: (file: File) => void }): ReactElement {
  async function chooseFile(): Promise<void> {
    const [file] = await chooseFiles({ accept: '', multiple: false });
    if (file) props.onChoose(file);
  }
  return <button onClick={() => void chooseFile()}>{props.label}</button>;
}
