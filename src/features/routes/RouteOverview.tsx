import { formatCount } from '@core/format/quantity';
import type { Route } from '@core/route/route';
import {
  formatRouteEnds,
  formatRouteOrigin,
  getCountryName,
  getRouteDistanceParts,
} from '@core/route/routeText';
import { useRouteImport } from '@features/gpx/useRouteImport';
import { useUnits } from '@features/shell/useSession';
import { DetailHeading } from '@features/trips/DetailHeading';
import { Badge } from '@ui/Badge';
import { Banner } from '@ui/Banner';
import { useIsLargeText } from '@ui/useFontScale';
import type { ReactElement } from 'react';

import { type Figure, FigureCard } from './FigureCard';

interface RouteOverviewProps {
  route: Route;
  /** Null while the closures are not known. */
  closureCount: number | null;
  isFollowed: boolean;
}

function getCountryFigures({ countries }: Route): Figure[] {
  const [code] = countries;
  if (code === undefined) return [];
  return countries.length === 1
    ? [{ label: 'Country', parts: { value: getCountryName(code) } }]
    : [{ label: 'Countries', parts: { value: formatCount(countries.length) } }];
}

export function RouteOverview({
  route,
  closureCount,
  isFollowed,
}: RouteOverviewProps): ReactElement {
  const importRoute = useRouteImport();
  const isLargeText = useIsLargeText();
  const figures: Figure[] = [
    { label: 'Length', parts: getRouteDistanceParts(route.lengthM, route.isOverview, useUnits()) },
    // A country's name would clip the other figures, and the subtitle has it too.
    ...(isLargeText ? [] : getCountryFigures(route)),
    {
      label: closureCount === 1 ? 'Closure' : 'Closures',
      parts: { value: closureCount === null ? '–' : formatCount(closureCount) },
      color: closureCount ? 'warning' : 'text',
    },
  ];
  return (
    <>
      <DetailHeading
        title={route.name}
        subtitle={[formatRouteEnds(route), formatRouteOrigin(route, Infinity)]
          .filter(Boolean)
          .join('\n')}
        badge={isFollowed && <Badge label="Following" icon="navigation-variant" />}
      />
      <FigureCard figures={figures} />
      {route.isOverview && (
        <Banner
          icon="vector-polyline"
          tone="neutral"
          title="Overview line"
          message="Straight lines between the main stops: don’t navigate by it. A GPX file gives the exact path and nudges."
          action={{ label: 'Import', onPress: importRoute }}
        />
      )}
      {route.isPartial && (
        <Banner
          icon="map-marker-path"
          tone="neutral"
          message="The map shows only part of this route."
        />
      )}
    </>
  );
}
