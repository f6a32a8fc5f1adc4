export { UnavailableDatesScreen as default } from '@/features/availability/UnavailableDatesScreen';
