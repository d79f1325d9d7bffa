import type { TFunction } from 'i18next';
import { getLabelLength, MAX_LABEL_LENGTH } from '@/lib/favorites/label';
import type { ActionFailure } from './perform-action';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

export function describeFailure(
  failure: ActionFailure,
  city: string,
  t: TFunction,
): { title: string; message: string } {
  if (failure.kind === 'watchRefused') {
    return {
      title: t('actions.failure.watchRefused', { label: failure.label }),
      message: t(`arrival.startFailure.${failure.reason}`),
    };
  }

  const title = t(`actions.failure.${failure.kind}.title`);
  if (failure.kind === 'unknownAddress' && isQuotable(failure.address)) {
    return { title, message: t('actions.failure.unknownLabel', { label: failure.address, city }) };
  }
  return { title, message: t(`actions.failure.${failure.kind}.message`, { city }) };
}

/** An id means nothing to the rider, and long text would let a link put its message in the app. */
function isQuotable(address: string): boolean {
  return getLabelLength(address) <= MAX_LABEL_LENGTH && !UUID_PATTERN.test(address);
}
