import type { Country } from '@/types/api';

const SUGGESTED_COUNTRY_CODES = ['GB', 'IE', 'US', 'CA', 'AU'];
const MAX_RESULT_COUNT = 5;

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
}

/** Matches a name, an ISO code or a calling code. Empty `searchText` returns suggestions. */
export function searchCountries(countries: readonly Country[], searchText: string): Country[] {
  const query = normalizeText(searchText).replace(/^uk$/, 'gb').replace(/^usa$/, 'us');
  const suggestions = SUGGESTED_COUNTRY_CODES.flatMap((code) =>
    countries.filter((country) => country.code === code),
  );
  if (!query) return suggestions;

  const candidates = [...suggestions, ...countries];
  const rankedMatches = [
    ...candidates.filter(({ code, callingCode }) =>
      [code.toLowerCase(), String(callingCode)].includes(query),
    ),
    ...candidates.filter(({ name }) => normalizeText(name).startsWith(query)),
    ...candidates.filter(({ name }) => normalizeText(name).includes(query)),
  ];
  return [...new Set(rankedMatches)].slice(0, MAX_RESULT_COUNT);
}
