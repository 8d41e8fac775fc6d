import { expect, it } from "vitest";

import { getPeriodIndex, getPeriodStart } from "./quota-period";

const FIRST_PERIOD_START = new Date("2027-01-31T23:30:00.000Z");
const PERIOD_STARTS = [
  [1, "2027-02-28T23:30:00.000Z"],
  [2, "2027-03-31T23:30:00.000Z"],
  [3, "2027-04-30T23:30:00.000Z"],
  [12, "2028-01-31T23:30:00.000Z"],
  [13, "2028-02-29T23:30:00.000Z"],
];

it.each(PERIOD_STARTS)("starts period %i after January 31 at %s", (periodIndex, expectedStart) => {
  expect(getPeriodStart(FIRST_PERIOD_START, periodIndex).toISOString()).toBe(expectedStart);
});

it.each(PERIOD_STARTS)("changes to period %i exactly at %s", (periodIndex, start) => {
  const dates = [new Date(Date.parse(start) - 1), new Date(start)];

  expect(dates.map((date) => getPeriodIndex(FIRST_PERIOD_START, date))).toEqual([
    periodIndex - 1,
    periodIndex,
  ]);
});

it("assigns a date before the first period to period 0", () => {
  expect(getPeriodIndex(FIRST_PERIOD_START, new Date("2027-01-31T23:29:59Z"))).toBe(0);
});
