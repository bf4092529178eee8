import { EMPTY_ROUTE_FILTER, type RouteFilter } from '@core/route/routeFilter';
import { getCountryName } from '@core/route/routeText';
import { Chip } from '@ui/Chip';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FacetChip } from './FacetChip';
import { RouteSearchField } from './RouteSearchField';
import type { RouteList } from './useRouteList';

interface RouteFiltersProps {
  filter: RouteFilter;
  list: RouteList;
  onChange: (filter: RouteFilter) => void;
}

/** An imported route has no network or country, so Mine and those filters exclude each other. */
export function RouteFilters({ filter, list, onChange }: RouteFiltersProps): ReactElement {
  const { search, network, country, isMineOnly } = filter;
  // The values come from the server. A chosen one stays, so that it can be cleared.
  const hasFacets =
    list.status === 'loading' || list.status === 'loaded' || list.countries.length > 0;
  const searchOnlyFilter = { ...EMPTY_ROUTE_FILTER, search };
  return (
    <View>
      <View style={styles.search}>
        <RouteSearchField
          value={search}
          onChange={(text) => onChange({ ...filter, search: text })}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          label="All"
          isSelected={network === null && country === null && !isMineOnly}
          onPress={() => onChange(searchOnlyFilter)}
        />
        {(hasFacets || network !== null) && (
          <FacetChip
            label="Network"
            anyLabel="Any network"
            facets={list.networks}
            value={network}
            onChange={(value) => onChange({ ...filter, network: value, isMineOnly: false })}
          />
        )}
        {(hasFacets || country !== null) && (
          <FacetChip
            label="Country"
            anyLabel="Any country"
            facets={list.countries}
            value={country}
            formatValue={getCountryName}
            onChange={(value) => onChange({ ...filter, country: value, isMineOnly: false })}
          />
        )}
        <Chip
          label="Mine"
          isSelected={isMineOnly}
          onPress={() => onChange({ ...searchOnlyFilter, isMineOnly: !isMineOnly })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
