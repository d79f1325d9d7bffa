import type { TFunction } from 'i18next';
import { buildWidgetContent, type WidgetMessage } from '@/lib/widgets/widget-content';
import {
  findWidgetStations,
  WIDGET_ROW_COUNTS,
  type WidgetSnapshot,
} from '@/lib/widgets/widget-snapshot';

export interface AnswerProblem {
  kind: WidgetMessage['kind'];
  title: string;
  message: string;
}

export interface NearestStationsAnswer {
  /** What is spoken and shared. */
  text: string;
  /** The stations that `text` names. */
  stations: { stationId: string; distanceText: string }[];
  problem: AnswerProblem | null;
}

export function buildNearestStationsAnswer(
  snapshot: WidgetSnapshot,
  now: number,
  t: TFunction,
): NearestStationsAnswer {
  const { rows, message, spokenText } = buildWidgetContent(snapshot, now);
  if (message) {
    const problem = describeProblem(message, t);
    return { text: `${problem.title}. ${problem.message}`, stations: [], problem };
  }

  const stations = findWidgetStations(snapshot.data?.stations ?? [], snapshot)
    .slice(0, WIDGET_ROW_COUNTS.small)
    .map(({ station }, index) => ({
      stationId: station.id,
      distanceText: rows[index]?.distance ?? t('widgets.approximatePosition'),
    }));
  return { text: spokenText, stations, problem: null };
}

/** The widget's advice for two of the problems is to open the app, where the rider already is. */
function describeProblem({ kind, title, body }: WidgetMessage, t: TFunction): AnswerProblem {
  if (kind === 'noPosition') return { kind, title, message: t('actions.nearest.noPosition') };
  return { kind, title, message: kind === 'noData' ? t('widgets.unreachable.body') : body };
}
