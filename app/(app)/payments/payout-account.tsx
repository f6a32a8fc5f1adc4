export { PayoutAccountScreen as default } from '@/features/payments/PayoutAccountScreen';
