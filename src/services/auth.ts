import type {
  CodeDelivery,
  LoginRequest,
  PhoneCodeRequest,
  PhoneVerification,
  ResetPasswordRequest,
  Session,
  SignUpRequest,
  VerifyPhoneRequest,
} from '@/types/api';

import { apiClient } from './client';

export async function signUp(request: SignUpRequest): Promise<Session> {
  return (await apiClient.post<Session>('/auth/signup', request)).data;
}

export async function logIn(request: LoginRequest): Promise<Session> {
  return (await apiClient.post<Session>('/auth/login', request)).data;
}

export async function requestPhoneCode(request: PhoneCodeRequest): Promise<CodeDelivery> {
  return (await apiClient.post<CodeDelivery>('/auth/code/request', request)).data;
}

export async function verifyPhoneCode(request: VerifyPhoneRequest): Promise<PhoneVerification> {
  return (await apiClient.post<PhoneVerification>('/auth/code/verify', request)).data;
}

export async function requestPasswordReset(email: string): Promise<void> {
  await apiClient.post('/auth/password-reset/request', { email });
}

export async function resetPassword(request: ResetPasswordRequest): Promise<Session> {
  return (await apiClient.post<Session>('/auth/password-reset/confirm', request)).data;
}
