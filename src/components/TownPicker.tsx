import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Column, TextField } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { getNearestTown } from '@/services/geography';
import type { Town } from '@/types/api';
import { formatTownArea, type TownChoice } from '@/utils/towns';

import { LocationNotice } from './LocationNotice';
import { TownResults } from './TownResults';

interface TownPickerProps {
  label: string;
  value: TownChoice | null;
  /** Receives null while the user types. The device's location keeps its own coordinates. */
  onChange: (town: Town | null) => void;
  error?: string;
}

const MIN_SEARCH_LENGTH = 2;
const MAX_SEARCH_LENGTH = 80;

export function TownPicker({ label, value, onChange, error }: TownPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isLocationRequested, setIsLocationRequested] = useState(false);
  const { status, requestLocation } = useDeviceLocation();
  const nearestTown = useApiMutation({
    mutationFn: getNearestTown,
    onSuccess: (town, position) => selectTown({ ...town, ...position }),
  });
  const isLocating = status === 'locating' || nearestTown.isPending;
  const isSearching = !value && searchText.trim().length >= MIN_SEARCH_LENGTH;

  function selectTown(town: Town): void {
    Keyboard.dismiss();
    setSearchText('');
    setIsLocationRequested(false);
    onChange(town);
  }

  async function selectDeviceLocation(): Promise<void> {
    setIsLocationRequested(true);
    const position = await requestLocation();
    if (position) nearestTown.mutate(position);
  }

  return (
    <Column>
      <TextField
        label={label}
        icon={value ? MapPin : Search}
        placeholder={t('ui.town.placeholder')}
        value={value?.name ?? searchText}
        onChangeText={(text) => {
          setSearchText(text);
          if (value) onChange(null);
        }}
        hint={value ? formatTownArea(value) : undefined}
        error={error}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        selectTextOnFocus={value !== null}
      />
      {isSearching ? (
        <TownResults searchText={searchText.trim()} onSelect={selectTown} />
      ) : (
        <>
          {isLocationRequested && <LocationNotice status={status} />}
          <Button
            variant="secondary"
            size="small"
            icon={LocateFixed}
            label={t(isLocating ? 'ui.town.locating' : 'ui.town.useLocation')}
            isBusy={isLocating}
            onPress={selectDeviceLocation}
          />
        </>
      )}
    </Column>
  );
}
