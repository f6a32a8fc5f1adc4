export { VenueFormScreen as default } from '@/features/venues/VenueFormScreen';
