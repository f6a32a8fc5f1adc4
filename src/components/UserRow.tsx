import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Column, Pressable, Row, Text } from '@/components/ui';
import type { UserSummary } from '@/types/api';
import { describeRating } from '@/utils/ratings';
import { joinDetails } from '@/utils/text';

import { RatingSummary } from './RatingSummary';

interface UserRowProps {
  user: UserSummary;
  /** Follows the rating. Defaults to the user's town. */
  detail?: string | null;
  /** Sits outside the pressable area, so it may be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function UserRow({
  user,
  detail = user.homeTown,
  trailing,
  onPress,
}: UserRowProps): ReactElement {
  const identity = (
    <Row>
      <Avatar user={user} />
      <Column gap="none" flex>
        <Text variant="bodyStrong" numberOfLines={2}>
          {user.displayName}
        </Text>
        {!user.deleted && (
          <RatingSummary
            ratingAvg={user.ratingAvg}
            ratingCount={user.ratingCount}
            detail={detail}
          />
        )}
      </Column>
    </Row>
  );

  return (
    <Row gap="sm">
      {onPress && !user.deleted ? (
        <Pressable
          accessibilityLabel={user.displayName}
          accessibilityValue={{ text: joinDetails([describeRating(user), detail]) }}
          onPress={onPress}
          style={styles.identity}
        >
          {identity}
        </Pressable>
      ) : (
        <Column flex>{identity}</Column>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
});
