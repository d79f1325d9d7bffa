import type { TFunction } from 'i18next';
import {
  getClosure,
  getCount,
  type CountKind,
  type StationCounts,
  type StationFlags,
} from './station';

/** Returns the counts as a phrase: "7 mechanical bikes, 4 e-bikes, 13 free docks". */
export function describeCounts(
  station: StationCounts & StationFlags,
  kinds: readonly CountKind[],
  t: TFunction,
): string {
  const closure = getClosure(station);
  if (closure === 'closed') return t('stations.closure.closed');
  const counts = kinds.map((kind) =>
    t(`stations.count.${kind}`, { count: getCount(station, kind) }),
  );
  return (closure ? [t(`stations.closure.${closure}`), ...counts] : counts).join(', ');
}
