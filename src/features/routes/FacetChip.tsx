import { formatCountWithNoun } from '@core/format/quantity';
import type { RouteFacet } from '@state/routes/types';
import { Chip } from '@ui/Chip';
import { Icon } from '@ui/Icon';
import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';
import { type ReactElement, useState } from 'react';

interface FacetChipProps {
  label: string;
  /** The label of the option that clears the filter. */
  anyLabel: string;
  facets: readonly RouteFacet[];
  value: string | null;
  formatValue?: (value: string) => string;
  onChange: (value: string | null) => void;
}

/** A filter's chip, which opens a sheet of its values. */
export function FacetChip(props: FacetChipProps): ReactElement {
  const { label, anyLabel, facets, value, formatValue = String, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const options = facets
    .map((facet) => ({ ...facet, title: formatValue(facet.value) }))
    .sort((first, second) => first.title.localeCompare(second.title));

  function renderOption(optionValue: string | null, title: string, count?: number): ReactElement {
    return (
      <ListRow
        key={optionValue ?? ''}
        title={title}
        hasChevron={false}
        trailing={
          <>
            {count !== undefined && (
              <Text variant="secondary" color="textMuted">
                {formatCountWithNoun(count, 'route')}
              </Text>
            )}
            {optionValue === value && <Icon name="check" color="accent" />}
          </>
        }
        onPress={() => {
          setIsOpen(false);
          onChange(optionValue);
        }}
      />
    );
  }

  return (
    <>
      <Chip
        label={value === null ? label : formatValue(value)}
        accessibilityLabel={value === null ? label : `${label}: ${formatValue(value)}`}
        trailingIcon="chevron-down"
        isSelected={value === null ? undefined : true}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {renderOption(null, anyLabel)}
          {options.map((option) => renderOption(option.value, option.title, option.routeCount))}
        </ListGroup>
      </Sheet>
    </>
  );
}
