export { PhoneSettingsScreen as default } from '@/features/settings/PhoneSettingsScreen';
