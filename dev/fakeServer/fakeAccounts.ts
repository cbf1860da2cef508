import type {Account, Schemas, Session} from '../../src/models/types';
import type {Clock} from '../../src/services/types';
import {systemRandom} from '../../src/services/systemRandom';
import {MS_PER_DAY} from '../../src/utils/time';
import type {FakeStore} from './fakeStore';
import {FakeFailure} from './types';

const TOKEN_LIFETIME_MS = 30 * MS_PER_DAY;
const REFERRAL_REWARD_MS = 7 * MS_PER_DAY;

export const SYNC_EPOCH = 'fake-server';

export interface FakeUser extends Pick<
  Account,
  'userId' | 'email' | 'referralCode' | 'hasClaimedReferral' | 'proUntil' | 'purgeAt'
> {
  deviceIds: string[];
  store?: FakeStore;
}

export interface Caller {
  user: FakeUser;
  deviceId: string;
}

export function toAccount({user: {deviceIds, store, ...userFields}, deviceId}: Caller): Account {
  return {
    ...userFields,
    hasStore: store !== undefined,
    deviceId,
    deviceLetter: String.fromCharCode('A'.charCodeAt(0) + deviceIds.indexOf(deviceId)),
    deviceCount: deviceIds.length,
  };
}

/** Users, sign-in codes, tokens and referrals. */
export class FakeAccounts {
  readonly usersByEmail = new Map<string, FakeUser>();
  readonly codesByEmail = new Map<string, string>();
  readonly callersByToken = new Map<string, Caller>();

  constructor(private readonly clock: Pick<Clock, 'getTimeMs'>) {}

  /** Creates a code when the request has none, and otherwise returns a session. */
  logIn({email: typedEmail, code, deviceId = ''}: Schemas['LoginRequest']): Session | undefined {
    const email = typedEmail.toLowerCase();
    if (code === undefined) {
      this.codesByEmail.set(email, String(100_000 + Math.floor(Math.random() * 900_000)));
      return undefined;
    }
    if (code !== this.codesByEmail.get(email)) {
      throw new FakeFailure(401, 'invalid_code');
    }
    this.codesByEmail.delete(email);
    const user = this.usersByEmail.get(email) ?? this.createUser(email);
    user.deviceIds = [...new Set([...user.deviceIds, deviceId])];
    return this.createSession({user, deviceId});
  }

  createSession(caller: Caller): Session {
    const issuedAtMs = this.clock.getTimeMs();
    const claims = {
      iat: Math.floor(issuedAtMs / 1000),
      exp: Math.floor((issuedAtMs + TOKEN_LIFETIME_MS) / 1000),
    };
    const token = `unsigned.${btoa(JSON.stringify(claims)).replaceAll('=', '')}.${systemRandom.createUuid()}`;
    this.callersByToken.set(token, caller);
    return {token, syncEpoch: SYNC_EPOCH, account: toAccount(caller)};
  }

  claimReferral(claimer: FakeUser, code: string): void {
    const referralCode = code.replace(/\s/g, '').toUpperCase();
    const owner = [...this.usersByEmail.values()].find(user => user.referralCode === referralCode);
    if (claimer.hasClaimedReferral) {
      throw new FakeFailure(409, 'referral_already_claimed');
    }
    if (!owner) {
      throw new FakeFailure(404, 'referral_unknown');
    }
    if (owner === claimer) {
      throw new FakeFailure(409, 'referral_own');
    }
    claimer.hasClaimedReferral = true;
    for (const user of [owner, claimer]) {
      const startMs = Math.max(
        this.clock.getTimeMs(),
        user.proUntil ? Date.parse(user.proUntil) : 0,
      );
      user.proUntil = new Date(startMs + REFERRAL_REWARD_MS).toISOString();
    }
  }

  private createUser(email: string): FakeUser {
    const userId = systemRandom.createUuid();
    const referralCode = userId.slice(0, 8).toUpperCase();
    const user = {userId, email, referralCode, hasClaimedReferral: false, deviceIds: []};
    this.usersByEmail.set(email, user);
    return user;
  }
}
