import { searchCountries } from '../countries';

const COUNTRIES = [
  { code: 'CI', name: 'Côte d’Ivoire', callingCode: 225 },
  { code: 'GG', name: 'Guernsey', callingCode: 44 },
  { code: 'UA', name: 'Ukraine', callingCode: 380 },
  { code: 'GB', name: 'United Kingdom', callingCode: 44 },
];

test.each([
  ['', ['GB']],
  ["cote d'ivoire", ['CI']],
  [' KINGDOM', ['GB']],
  ['UK', ['GB']],
  ['ukr', ['UA']],
  ['+44', ['GB', 'GG']],
  ['atlantis', []],
])('"%s" finds %j', (searchText, expectedCodes) => {
  expect(searchCountries(COUNTRIES, searchText).map(({ code }) => code)).toEqual(expectedCodes);
});
