import {v4} from 'uuid';
import type {RandomSource} from './types';

/** On a phone, `createUuid` needs the polyfill that `index.js` imports first. */
export const systemRandom: RandomSource = {
  createUuid: () => v4(),
  getFraction: () => Math.random(),
};
