import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Notice, RowGroup, TextField } from '@/components/ui';
import type { Country } from '@/types/api';

import { searchCountries } from '../countries';

interface CountrySearchProps {
  countries: readonly Country[];
  onSelect: (countryCode: string) => void;
}

export function CountrySearch({ countries, onSelect }: CountrySearchProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = searchCountries(countries, searchText);

  return (
    <>
      <TextField
        label={t('auth.phone.countrySearch')}
        placeholder={t('auth.phone.countrySearchPlaceholder')}
        icon={Search}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
      />
      {matches.length === 0 && <Notice tone="neutral">{t('auth.phone.noCountries')}</Notice>}
      <RowGroup>
        {matches.map(({ code, name, callingCode }) => (
          <ListRow
            key={code}
            label={name}
            value={`+${callingCode}`}
            hasChevron={false}
            onPress={() => onSelect(code)}
          />
        ))}
      </RowGroup>
    </>
  );
}
