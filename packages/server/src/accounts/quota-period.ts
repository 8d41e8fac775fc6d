/** Always counted from `firstPeriodStart`, so that January 31 gives February 28, then March 31. */
export function getPeriodStart(firstPeriodStart: Date, periodIndex: number): Date {
  const year = firstPeriodStart.getUTCFullYear();
  const month = firstPeriodStart.getUTCMonth() + periodIndex;
  const daysInMonth = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  const periodStart = new Date(firstPeriodStart);
  periodStart.setUTCMonth(month, Math.min(firstPeriodStart.getUTCDate(), daysInMonth));
  return periodStart;
}

export function getPeriodIndex(firstPeriodStart: Date, date: Date): number {
  const yearCount = date.getUTCFullYear() - firstPeriodStart.getUTCFullYear();
  const monthCount = yearCount * 12 + date.getUTCMonth() - firstPeriodStart.getUTCMonth();
  const hasStarted = getPeriodStart(firstPeriodStart, monthCount) <= date;
  return Math.max(0, hasStarted ? monthCount : monthCount - 1);
}
