import type { Units } from '@core/units';
import { Section } from '@ui/Section';
import { SegmentedControl } from '@ui/SegmentedControl';
import type { ReactElement } from 'react';

const UNIT_OPTIONS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
] as const;

const HEIGHT_NOTES: Record<Units, string> = {
  km: 'Climb and altitude are in metres.',
  mi: 'Climb and altitude are in feet.',
};

interface UnitsControlProps {
  units: Units;
  onChange: (units: Units) => void;
}

export function UnitsControl({ units, onChange }: UnitsControlProps): ReactElement {
  return (
    <Section label="Units" footnote={HEIGHT_NOTES[units]}>
      <SegmentedControl label="Units" options={UNIT_OPTIONS} value={units} onChange={onChange} />
    </Section>
  );
}
