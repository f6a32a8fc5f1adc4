import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/utils/navigation';

import { DetailSkeleton } from './DetailSkeleton';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { isResourceGone, type QueryState } from './queryState';

export interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  goneTitle?: string;
  goneMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, cached or fresh, or the reason that there is none. */
export function QueryBoundary<Data>({
  query,
  skeleton = <DetailSkeleton />,
  goneTitle,
  goneMessage,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  // A refetch clears the error of a query without data, which would flash the skeleton.
  const [wasGone, setWasGone] = useState(false);
  const isGone = isResourceGone(query) || (wasGone && query.isFetching);
  if (isGone !== wasGone) setWasGone(isGone);

  if (isGone) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={goneTitle ?? t('ui.goneTitle')}
        message={goneMessage ?? t('ui.goneMessage')}
        action={{ label: t('ui.goBack'), onPress: goBack }}
      />
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
