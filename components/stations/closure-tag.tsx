import type { ReactNode } from 'react';
import { Tag } from '@/components/ui/tag';
import { useLocalizer } from '@/hooks/use-localizer';
import { getClosure, type StationFlags } from '@/lib/stations/station';

/** Renders nothing for a station that both rents and accepts returns. */
export function ClosureTag({ station }: { station: StationFlags }): ReactNode {
  const { t } = useLocalizer();
  const closure = getClosure(station);
  if (!closure) return null;
  return (
    <Tag
      label={t(`stations.closure.${closure}`)}
      color={closure === 'closed' ? 'danger' : 'caution'}
    />
  );
}
