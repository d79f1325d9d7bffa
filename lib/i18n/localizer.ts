import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { ca } from 'date-fns/locale/ca';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';
import { MINUTE_MS } from '@/lib/time';
import { formatDistance } from './format-distance';
import type { Language } from './languages';
import { createTranslator } from './translator';

const DATE_LOCALES = { en: enUS, es, ca, fr };

export interface LocaleOptions {
  language: Language;
  usesImperialUnits: boolean;
  uses24HourClock: boolean;
}

/** Produces all rider-facing text for one language and measurement system. */
export interface Localizer extends LocaleOptions {
  t: TFunction;
  formatDistance(distanceM: number): string;
  /** Like `formatDistance`, with enough decimals to tell the alert radii apart: "0.25 mi". */
  formatRadius(radiusM: number): string;
  /** "just now", "12 min ago" or "3 hours ago". */
  formatAge(ageMinutes: number): string;
  /** "9:40" or "9:40 AM". `timestamp` is in epoch milliseconds. */
  formatClockTime(timestamp: number): string;
  /** "Jan 10, 2027". */
  formatDate(timestamp: number): string;
  /** "today", "yesterday" or "3 days ago". */
  formatRelativeDay(timestamp: number, now: number): string;
}

export function createLocalizer(options: LocaleOptions): Localizer {
  const { language, usesImperialUnits, uses24HourClock } = options;
  const t = createTranslator(language);
  const locale = DATE_LOCALES[language];
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const radiusFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });

  return {
    ...options,
    t,
    formatDistance: (distanceM) => formatDistance(distanceM, usesImperialUnits, numberFormat),
    formatRadius: (radiusM) => formatDistance(radiusM, usesImperialUnits, radiusFormat),
    formatAge(ageMinutes) {
      if (ageMinutes < 1) return t('common.time.justNow');
      if (ageMinutes < 60) return t('common.time.minutesAgo', { minutes: ageMinutes });
      return formatDistanceStrict(0, ageMinutes * MINUTE_MS, {
        locale,
        addSuffix: true,
        roundingMethod: 'trunc',
      });
    },
    formatClockTime: (timestamp) =>
      format(timestamp, uses24HourClock ? 'H:mm' : 'h:mm a', { locale }),
    formatDate: (timestamp) => format(timestamp, 'PP', { locale }),
    formatRelativeDay(timestamp, now) {
      const days = differenceInCalendarDays(now, timestamp);
      if (days <= 0) return t('common.time.today');
      return days === 1 ? t('common.time.yesterday') : t('common.time.daysAgo', { days });
    },
  };
}
