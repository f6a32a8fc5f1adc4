import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TownPicker } from '@/components/TownPicker';
import { Icon, ListRow, RowGroup, Sheet, Text, type SheetControlProps } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { setFeedOrigin, useFeedStore } from '@/stores/feedStore';
import type { TownChoice } from '@/utils/towns';

export function OriginSheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const { homeTown } = useCurrentUser();
  const origin = useFeedStore((state) => state.origin);
  const checkMark = <Icon icon={Check} color="accent" />;

  function selectOrigin(town: TownChoice | null): void {
    setFeedOrigin(town);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('feed.origin.title')}>
      <RowGroup>
        <ListRow
          icon={House}
          label={t('feed.origin.home')}
          value={homeTown}
          trailing={!origin && checkMark}
          hasChevron={false}
          onPress={() => selectOrigin(null)}
        />
        {origin && <ListRow icon={MapPin} label={origin.name} trailing={checkMark} />}
      </RowGroup>
      <TownPicker
        label={t('feed.origin.other')}
        value={null}
        onChange={(town) => town && selectOrigin(town)}
      />
      <Text variant="caption">{t('feed.origin.hint')}</Text>
    </Sheet>
  );
}
