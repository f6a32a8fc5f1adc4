import { create } from 'zustand';

interface VerifiedPhone {
  formattedPhone: string;
  signupToken: string;
}

/** Passes a verified number to the sign-up screen, which keeps its token out of route URLs. */
const useVerifiedPhoneStore = create<{ verifiedPhone: VerifiedPhone | null }>(() => ({
  verifiedPhone: null,
}));

export function useVerifiedPhone(): VerifiedPhone | null {
  return useVerifiedPhoneStore((state) => state.verifiedPhone);
}

export function setVerifiedPhone(verifiedPhone: VerifiedPhone | null): void {
  useVerifiedPhoneStore.setState({ verifiedPhone });
}
