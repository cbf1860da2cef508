import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import {ActionError} from './actionError';

export const PIN_LENGTH = 4;
export const MAX_PIN_ATTEMPT_COUNT = 5;
export const PIN_LOCK_MS = 60_000;

export function requirePin(pin: string | undefined): string {
  if (pin?.length !== PIN_LENGTH || !/^\d+$/.test(pin)) {
    throw new ActionError('invalidPin', `pin must be ${PIN_LENGTH} digits`);
  }
  return pin;
}

/** One round: no affordable work factor protects 10,000 candidates, so the lock does that job. */
export function hashPin(pin: string, salt: string): string {
  return `sha256$${salt}$${bytesToHex(sha256(utf8ToBytes(`${salt}:${pin}`)))}`;
}

export function isPinCorrect(pin: string, pinHash: string): boolean {
  const [, salt = ''] = pinHash.split('$');
  return hashPin(pin, salt) === pinHash;
}
