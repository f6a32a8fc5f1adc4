import type { ReactElement } from 'react';

import { Avatar, type AvatarUser } from './Avatar';
import { Row } from './Row';

const MAX_AVATAR_COUNT = 3;

export function AvatarStack({ users }: { users: readonly AvatarUser[] }): ReactElement | null {
  if (users.length === 0) return null;
  return (
    <Row gap="xxs">
      {users.slice(0, MAX_AVATAR_COUNT).map((user) => (
        <Avatar key={user.id} user={user} size={32} />
      ))}
    </Row>
  );
}
