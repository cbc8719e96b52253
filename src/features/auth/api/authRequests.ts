import type { AxiosInstance } from 'axios';
import type { ProviderCredential } from '../../../services/identityService';
import type { Api } from '../../../shared/api/createSessionClient';
import type { Schemas } from '../../../shared/api/schemas';

export interface CodeDelivery {
  resendAfterSeconds: number;
}

export async function requestSignInCode(client: AxiosInstance, email: string): Promise<CodeDelivery> {
  return (await client.post<CodeDelivery>('/auth/email/start', { email })).data;
}

export async function verifySignInCode(
  client: AxiosInstance,
  body: { email: string; code: string },
): Promise<Schemas['TokenPair']> {
  return (await client.post<Schemas['TokenPair']>('/auth/email/verify', body)).data;
}

export async function requestNonce(client: AxiosInstance): Promise<string> {
  return (await client.post<{ nonce: string }>('/auth/nonce')).data.nonce;
}

export async function verifyProviderCredential(
  client: AxiosInstance,
  { provider, ...body }: ProviderCredential & { emailCode?: string },
): Promise<Schemas['TokenPair']> {
  return (await client.post<Schemas['TokenPair']>(`/auth/${provider}`, body)).data;
}

export async function requestAdditionalEmailCode(api: Api, email: string): Promise<CodeDelivery> {
  return (await api.post<CodeDelivery>('/me/emails/start', { email })).data;
}

export async function verifyAdditionalEmail(api: Api, body: { email: string; code: string }): Promise<Schemas['User']> {
  return (await api.post<Schemas['User']>('/me/emails/verify', body)).data;
}
