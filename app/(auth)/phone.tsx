export { PhoneSignInScreen as default } from '@/features/auth/PhoneSignInScreen';
