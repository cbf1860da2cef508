import {MAX_NAME_LENGTH} from '../models/limits';
import {cleanName} from '../models/text';
import type {Account, Language, Schemas, Session} from '../models/types';
import {ApiError} from '../services/api/apiError';
import {createHttpClient} from '../services/api/httpClient';
import type {CoreServices} from '../services/types';

export async function requestCode(services: CoreServices, email: string, language: Language) {
  const request: Schemas['LoginRequest'] = {email: email.trim(), language};
  await createHttpClient(services).post('/auth/login', request);
}

export async function exchangeCode(
  services: CoreServices,
  credentials: {email: string; code: string; deviceId: string},
): Promise<Session> {
  const request: Schemas['LoginRequest'] = {
    ...credentials,
    email: credentials.email.trim(),
    deviceName: [...cleanName(services.device.getName())].slice(0, MAX_NAME_LENGTH).join(''),
  };
  const {data: session} = await createHttpClient(services).post<Session>('/auth/login', request);
  if (!session?.token) {
    throw new ApiError('the login response has no token');
  }
  return session;
}

/** Returns `session` with the restored account. */
export async function cancelDeletion(services: CoreServices, session: Session): Promise<Session> {
  const http = createHttpClient(services, {getToken: () => session.token});
  const {data: account} = await http.delete<Account>('/account/deletion');
  return {...session, account};
}
