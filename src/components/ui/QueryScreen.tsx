import type { ReactNode } from 'react';

import type { DetailHeaderProps } from './DetailHeader';
import { DetailScreen } from './DetailScreen';
import { QueryBoundary, type QueryBoundaryProps } from './QueryBoundary';
import { isResourceGone } from './queryState';

type QueryScreenProps<Data> = QueryBoundaryProps<Data> &
  Pick<DetailHeaderProps, 'title' | 'navigationIcon'>;

/** A `QueryBoundary` whose `children` returns a whole screen, for a header or footer that needs the data. */
export function QueryScreen<Data>({
  title,
  navigationIcon,
  ...boundaryProps
}: QueryScreenProps<Data>): ReactNode {
  const { query, children } = boundaryProps;
  if (query.data !== undefined && !isResourceGone(query)) return children(query.data);

  return (
    <DetailScreen title={title} navigationIcon={navigationIcon}>
      <QueryBoundary {...boundaryProps} />
    </DetailScreen>
  );
}
