import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { StationRowSkeleton } from './station-row-skeleton';

/** The outline of a `Card` of stations. Render it inside a `Skeleton`. */
export function StationCardSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <Card>
      {Array.from({ length: rowCount }, (_, index) => (
        <StationRowSkeleton key={index} />
      ))}
    </Card>
  );
}
