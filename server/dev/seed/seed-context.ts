import type { INestApplicationContext } from '@nestjs/common';
import moment from 'moment-timezone';
import type { Queryable } from '../../src/database/queryable';
import type { CreatorKey } from '../sample-data/sample-creators';

export type CreatorIds = Record<CreatorKey, string>;

export interface SeedContext {
  app: INestApplicationContext;
  transaction: Queryable;
  now: Date;
  /** The day of `now` in Madrid. */
  today: string;
  creatorIds: CreatorIds;
}

export function subtractHours(instant: Date, hourCount: number): Date {
  return moment(instant).subtract(hourCount, 'hours').toDate();
}
