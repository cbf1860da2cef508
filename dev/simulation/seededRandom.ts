import {createHash} from 'node:crypto';
import {v4 as createUuid} from 'uuid';
import type {RandomSource} from '../../src/services/types';

/** A stream of SHA-256 blocks, so that one seed yields the same choices and ids on every run. */
export class SeededRandom implements RandomSource {
  private blockIndex = 0;

  constructor(private readonly seed: string) {}

  private createBlock(): Buffer {
    this.blockIndex += 1;
    return createHash('sha256').update(`${this.seed}/${this.blockIndex}`).digest();
  }

  createUuid = () => createUuid({random: this.createBlock()});

  getFraction = () => this.createBlock().readUInt32BE() / 2 ** 32;

  /** Returns true with the given probability. */
  draw(probability: number): boolean {
    return this.getFraction() < probability;
  }

  pickInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.getFraction() * (maximum - minimum + 1));
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.pickInteger(0, items.length - 1)];
  }

  pickWeighted<Item extends {weight: number}>(items: readonly Item[]): Item | undefined {
    return this.pickItem(items.flatMap(item => Array<Item>(item.weight).fill(item)));
  }
}
