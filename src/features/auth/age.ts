const MINIMUM_AGE = 18;

/** Both dates are `YYYY-MM-DD`. Comparing them as text puts a 29 February birthday on 1 March. */
export function isAdult(dob: string, today: string): boolean {
  const adulthoodYear = Number(dob.slice(0, 4)) + MINIMUM_AGE;
  return `${adulthoodYear}${dob.slice(4)}` <= today;
}
