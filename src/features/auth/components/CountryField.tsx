import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, ListRow, QueryBoundary, RowGroup, Sheet } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';

import { CountrySearch } from './CountrySearch';
import { useCountries } from '../hooks/useCountries';

interface CountryFieldProps {
  value: string;
  onChange: (countryCode: string) => void;
}

export function CountryField({ value, onChange }: CountryFieldProps): ReactElement {
  const { t } = useTranslation();
  const query = useCountries();
  const sheet = useDisclosure();
  const country = query.data?.find(({ code }) => code === value);

  function selectCountry(countryCode: string): void {
    onChange(countryCode);
    sheet.close();
  }

  return (
    <Field label={t('auth.phone.country')}>
      <RowGroup>
        <ListRow
          icon={Globe}
          label={country?.name ?? value}
          value={country && `+${country.callingCode}`}
          onPress={sheet.open}
        />
      </RowGroup>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('auth.phone.country')}>
        <QueryBoundary query={query}>
          {(countries) => <CountrySearch countries={countries} onSelect={selectCountry} />}
        </QueryBoundary>
      </Sheet>
    </Field>
  );
}
