import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/ru';
import 'dayjs/locale/tr';
import type { Language } from '../api/generated';
import { MINUTE_MS } from '../constants/durations';
import { countDaysFromToday, getIstanbulWallClock, type Instant } from '../utils/istanbulTime';
import { i18n } from './i18n';
import type { en } from './locales/en';

type DatePattern = keyof typeof en.common.datePatterns;

export interface Formatters {
  /** In Istanbul time. The `long` patterns add the year when it is not the current one. */
  formatDate(instant: Instant, pattern: DatePattern): string;
  /** "Today", "Tomorrow", "Yesterday", or the date in `pattern`. */
  formatDay(instant: Instant, pattern: DatePattern, options?: { isMidSentence: boolean }): string;
  /** A list timestamp: "now", "14 min", the time today, the weekday this week, then the date. */
  formatAge(instant: Instant): string;
  formatNumber(value: number): string;
  formatPrice(kurus: number): string;
  formatPriceRange(minKurus: number, maxKurus: number | null): string;
  formatDistance(meters: number): string;
}

const RELATIVE_DAY_KEYS = { [-1]: 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' } as const;

function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language);
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const centsFormat = new Intl.NumberFormat(language, { minimumFractionDigits: 2 });

  function formatAmount(kurus: number): string {
    return (kurus % 100 === 0 ? numberFormat : centsFormat).format(kurus / 100);
  }

  function formatDate(instant: Instant, pattern: DatePattern): string {
    const wallClock = getIstanbulWallClock(instant).locale(language);
    const needsYear =
      pattern.startsWith('long') && wallClock.year() !== getIstanbulWallClock(Date.now()).year();
    const template = t(`common.datePatterns.${pattern}`);
    const text = wallClock.format(
      needsYear ? template.replace('MMMM', t('common.monthWithYearPattern')) : template,
    );
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  return {
    formatDate,
    formatDay(instant, pattern, options) {
      const dayOffset = countDaysFromToday(instant);
      if (Math.abs(dayOffset) > 1) return formatDate(instant, pattern);
      const day = t(RELATIVE_DAY_KEYS[dayOffset as -1 | 0 | 1]);
      return options?.isMidSentence ? day.toLowerCase() : day;
    },
    formatAge(instant) {
      const minuteCount = Math.floor((Date.now() - new Date(instant).getTime()) / MINUTE_MS);
      if (minuteCount < 1) return t('common.now');
      if (minuteCount < 60) return t('common.minutesShort', { minutes: minuteCount });
      const dayOffset = countDaysFromToday(instant);
      if (dayOffset === 0) return formatDate(instant, 'time');
      return formatDate(instant, dayOffset > -7 ? 'weekday' : 'dayMonth');
    },
    formatNumber: (value) => numberFormat.format(value),
    formatPrice: (kurus) => t('common.price', { amount: formatAmount(kurus) }),
    formatPriceRange(minKurus, maxKurus) {
      const isRange = maxKurus !== null && maxKurus > minKurus;
      return t('common.price', {
        amount: formatAmount(minKurus) + (isRange ? `–${formatAmount(maxKurus)}` : ''),
      });
    },
    formatDistance(meters) {
      if (meters < 995) return t('common.meters', { distance: Math.round(meters / 10) * 10 });
      return t('common.kilometers', {
        distance: numberFormat.format(meters < 100_000 ? meters / 1000 : Math.round(meters / 1000)),
      });
    },
  };
}

const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function getFormatters(language: Language): Formatters {
  return (formattersByLanguage[language] ??= createFormatters(language));
}
