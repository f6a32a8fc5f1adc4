import { router } from 'expo-router';
import Backpack from 'lucide-react-native/icons/backpack';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { Card, Column, Divider, Icon, IconTile, Row, Text } from '@/components/ui';
import type { Venue } from '@/types/api';
import { joinDetails, splitLines } from '@/utils/text';
import { formatVenueAddress } from '@/utils/venueAddress';

export function VenueCard({ venue }: { venue: Venue }): ReactElement {
  const address = formatVenueAddress(venue);
  const notes = [
    { key: 'accessNotes', icon: DoorOpen, text: venue.accessNotes },
    { key: 'bring', icon: Backpack, text: venue.defaultBring },
  ].filter(({ text }) => text);

  return (
    <Card
      accessibilityLabel={`${venue.name}, ${address}`}
      onPress={() => router.navigate(`/venues/${venue.id}`)}
    >
      <Row>
        <IconTile icon={MapPin} />
        <Column gap="none" flex>
          <Text variant="heading" numberOfLines={2}>
            {venue.name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {address}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} />
      </Row>
      {notes.length > 0 && <Divider />}
      {notes.map(({ key, icon, text }) => (
        <Row key={key} gap="sm">
          <Icon icon={icon} size={16} color="muted" />
          <Text variant="caption" numberOfLines={1} flex>
            {joinDetails(splitLines(text))}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
