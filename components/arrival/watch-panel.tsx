import type { ReactNode } from 'react';
import { FloatingCard } from '@/components/ui/floating-card';
import { useStationSummary } from '@/hooks/use-stations';
import { useActiveWatch, useRouteStationId } from '@/hooks/use-watch';
import { BestDockRow } from './best-dock-row';
import { RouteSummary } from './route-summary';

/** The bottom panel of Map during a watch: the best dock so far, then the suggested station. */
export function WatchPanel(): ReactNode {
  const watch = useActiveWatch();
  const routeStation = useStationSummary(useRouteStationId() ?? '');
  if (!watch) return null;

  return (
    <FloatingCard className="rounded-card">
      {routeStation ? (
        <RouteSummary watch={watch} station={routeStation} />
      ) : (
        <BestDockRow watch={watch} />
      )}
    </FloatingCard>
  );
}
