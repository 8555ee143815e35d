import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';

import {
  addLocalDays,
  getMonthKey,
  getYearKey,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from './local-date';

export type PeriodUnit = 'year' | 'month';

/** A calendar year (`YYYY`) or month (`YYYY-MM`). It is a prefix of each of its dates. */
export type PeriodKey = string;

const MONTHS_PER_YEAR = 12;

export function getPeriodKey(date: LocalDate, unit: PeriodUnit): PeriodKey {
  return unit === 'year' ? getYearKey(date) : getMonthKey(date);
}

export function getPeriodUnit(periodKey: PeriodKey): PeriodUnit {
  return periodKey.includes('-') ? 'month' : 'year';
}

export function getPeriodStart(periodKey: PeriodKey): LocalDate {
  return getPeriodUnit(periodKey) === 'year' ? `${periodKey}-01-01` : `${periodKey}-01`;
}

export function getPeriodEnd(periodKey: PeriodKey): LocalDate {
  return addLocalDays(getPeriodStart(shiftPeriod(periodKey, 1)), -1);
}

/** Moves `periodKey` by `offset` of `unit`, which defaults to the period's own unit. */
export function shiftPeriod(
  periodKey: PeriodKey,
  offset: number,
  unit: PeriodUnit = getPeriodUnit(periodKey),
): PeriodKey {
  const monthOffset = unit === 'year' ? offset * MONTHS_PER_YEAR : offset;
  const shiftedStart = addMonths(parseLocalDate(getPeriodStart(periodKey)), monthOffset);
  return getPeriodKey(toLocalDate(shiftedStart), getPeriodUnit(periodKey));
}

export function listMonthKeys(yearKey: PeriodKey): PeriodKey[] {
  return Array.from(
    { length: MONTHS_PER_YEAR },
    (_, index) => `${yearKey}-${String(index + 1).padStart(2, '0')}`,
  );
}

/** Formats a month with the date-fns pattern `monthPattern`. A year is returned as it is. */
export function formatPeriod(periodKey: PeriodKey, monthPattern = 'MMMM yyyy'): string {
  if (getPeriodUnit(periodKey) === 'year') return periodKey;
  return format(parseLocalDate(getPeriodStart(periodKey)), monthPattern);
}
