import { Injectable } from '@nestjs/common';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The source of every instant that the server stores or compares. */
@Injectable()
export class Clock {
  /** Returns the current instant as an ISO string. */
  getNow(): string {
    return new Date().toISOString();
  }
}

export function addMilliseconds(instant: string, milliseconds: number): string {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}
