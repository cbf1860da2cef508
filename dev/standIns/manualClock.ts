import type {Clock, Unsubscribe} from '../../src/services/types';

const JAKARTA_UTC_OFFSET_MINUTES = 420;

interface Timer {
  callback(): void;
  remainingMs: number;
}

/** A clock that moves only when told to. Setting `timeMs` changes the date without firing timers. */
export class ManualClock implements Clock {
  utcOffsetMinutes = JAKARTA_UTC_OFFSET_MINUTES;
  private readonly timers = new Set<Timer>();

  constructor(public timeMs: number) {}

  getTimeMs = () => this.timeMs;

  getUtcOffsetMinutes = () => this.utcOffsetMinutes;

  schedule = (callback: () => void, delayMs: number): Unsubscribe => {
    const timer = {callback, remainingMs: delayMs};
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  };

  /** Moves the time forward, and fires the timers that were due by then. */
  advance(durationMs: number): void {
    this.timeMs += durationMs;
    for (const timer of [...this.timers]) {
      timer.remainingMs -= durationMs;
      if (timer.remainingMs <= 0 && this.timers.delete(timer)) {
        timer.callback();
      }
    }
  }
}
