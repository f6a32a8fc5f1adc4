import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  ErrorNotice,
  Field,
  Icon,
  ListRow,
  Pressable,
  RowGroup,
  Skeleton,
} from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useFavorites } from '@/features/favorites/hooks/useFavorites';
import type { UserSummary } from '@/types/api';
import { formatActs } from '@/utils/acts';
import { joinDetails } from '@/utils/text';

interface ReplacementPickerProps {
  /** The booker may be a favorite, but cannot cover their own job. */
  bookerId: string;
  value: UserSummary | null;
  onChange: (performer: UserSummary | null) => void;
}

export function ReplacementPicker({
  bookerId,
  value,
  onChange,
}: ReplacementPickerProps): ReactElement {
  const { t } = useTranslation();
  const query = useFavorites();
  const performers = query.data?.filter(({ id }) => id !== bookerId);

  return (
    <Field
      label={t('bookings.cancel.suggestion')}
      hint={performers?.length === 0 ? t('bookings.cancel.noFavorites') : undefined}
    >
      {query.isPending && <Skeleton height={sizes.button} />}
      {query.error && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      <RowGroup>
        {performers?.map((performer) => {
          const isSelected = performer.id === value?.id;
          return (
            <Pressable
              key={performer.id}
              role="checkbox"
              aria-checked={isSelected}
              accessibilityLabel={performer.displayName}
              onPress={() => onChange(isSelected ? null : performer)}
            >
              <ListRow
                label={performer.displayName}
                description={joinDetails([formatActs(performer), performer.homeTown])}
                leading={<Avatar user={performer} size={36} />}
                trailing={
                  <Icon
                    icon={isSelected ? CircleCheck : Circle}
                    size={24}
                    color={isSelected ? 'accent' : 'muted'}
                  />
                }
              />
            </Pressable>
          );
        })}
      </RowGroup>
      {query.hasNextPage && (
        <Button
          label={t('bookings.cancel.showMore')}
          variant="link"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Field>
  );
}
