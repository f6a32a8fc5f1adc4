import { createJobSchema, type JobFormValues } from '../jobSchema';
import { EMPTY_JOB, toJobRequest } from '../jobValues';
import { getValidationSummary } from '../validationSummary';

const validValues: JobFormValues = {
  ...EMPTY_JOB,
  venue: {
    name: 'Le Caveau',
    address: '5 Rue de la Huchette',
    accessNotes: '',
    town: { name: 'Paris', lat: 48.85, lng: 2.35, currency: 'EUR' },
  },
  date: '2027-06-12',
  startTime: '21:00',
  endTime: '23:00',
  actKind: 'musician',
  fee: '220',
};

function listInvalidPaths(overrides: Partial<JobFormValues>) {
  const { error } = createJobSchema('EUR').safeParse({ ...validValues, ...overrides });
  return error?.issues.map(({ path }) => path.join('.')) ?? [];
}

function buildRequest(overrides: Partial<JobFormValues>, canSaveVenue = true) {
  const output = createJobSchema('EUR').parse({ ...validValues, ...overrides });
  return toJobRequest(output, { homeCurrency: 'GBP', canSaveVenue });
}

describe('schedule rules', () => {
  test.each([
    ['21:01', false, []],
    ['21:00', false, ['endTime']],
    ['01:00', false, ['endTime']],
    ['01:00', true, []],
    ['21:00', true, []],
    ['21:01', true, ['endTime']],
  ])('21:00 to %s with endsNextDay %s has errors at %j', (endTime, endsNextDay, expected) => {
    expect(listInvalidPaths({ endTime, endsNextDay })).toEqual(expected);
  });

  test.each([
    ['', '17:00', []],
    ['2027-06-11', '23:00', []],
    ['', '21:01', ['applicationDeadlineTime']],
    ['2027-06-13', '09:00', ['applicationDeadlineTime']],
    ['2027-06-11', '', ['applicationDeadlineTime']],
  ])('a deadline of %j at %j has errors at %j', (date, time, expected) => {
    expect(
      listInvalidPaths({ applicationDeadlineDate: date, applicationDeadlineTime: time }),
    ).toEqual(expected);
  });

  test('the times are checked while other fields are empty', () => {
    expect(listInvalidPaths({ ...EMPTY_JOB, startTime: '21:00', endTime: '19:00' })).toContain(
      'endTime',
    );
  });
});

describe('toJobRequest', () => {
  test("the currency defaults to the venue's", () => {
    expect(buildRequest({})).toMatchObject({ feeMinor: 22000, currency: 'EUR' });
  });

  test("a deadline without a date falls on the job's date", () => {
    expect(buildRequest({ applicationDeadlineTime: '17:00' }).applicationDeadlineDate).toBe(
      '2027-06-12',
    );
  });

  test.each([true, false])('saveVenue defaults to a plan allowance of %s', (canSaveVenue) => {
    expect(buildRequest({}, canSaveVenue).saveVenue).toBe(canSaveVenue);
  });
});

describe('getValidationSummary', () => {
  test('valid values have no summary', () => {
    expect(getValidationSummary(validValues, 'EUR')).toBeNull();
  });

  test('an empty form lists the required fields', () => {
    expect(getValidationSummary(EMPTY_JOB, 'GBP')).toBe(
      'Still needed: venue, date, times, act, fee',
    );
  });

  test('an invalid value is named before missing ones', () => {
    expect(getValidationSummary({ ...EMPTY_JOB, fee: 'free' }, 'GBP')).toBe('Check the fee');
  });

  test('a field that the server rejected is named', () => {
    expect(getValidationSummary(validValues, 'EUR', { date: { type: 'in_past' } })).toBe(
      'Check the date',
    );
  });
});
