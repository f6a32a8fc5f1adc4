export { HomeAreaScreen as default } from '@/features/settings/HomeAreaScreen';
