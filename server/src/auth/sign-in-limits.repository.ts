import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable';

@Injectable()
export class SignInLimitsRepository {
  /** Serializes transactions on `keyHash` across server processes. */
  async lockKey(transaction: Queryable, keyHash: Buffer): Promise<void> {
    await transaction.query('SELECT pg_advisory_xact_lock($1)', [keyHash.readBigInt64BE()]);
  }

  /** Newest first. */
  async listHitTimes(queryable: Queryable, keyHash: Buffer): Promise<Date[]> {
    const { rows } = await queryable.query<{ hitAt: Date }>(
      'SELECT hit_at AS "hitAt" FROM sign_in_limit_hits WHERE key_hash = $1 ORDER BY hit_at DESC',
      [keyHash],
    );
    return rows.map((row) => row.hitAt);
  }

  async insertHit(queryable: Queryable, keyHash: Buffer, hitAt: Date): Promise<void> {
    await queryable.query('INSERT INTO sign_in_limit_hits (key_hash, hit_at) VALUES ($1, $2)', [
      keyHash,
      hitAt,
    ]);
  }

  async deleteLatestHit(queryable: Queryable, keyHash: Buffer): Promise<void> {
    await queryable.query(
      `DELETE FROM sign_in_limit_hits WHERE id = (
         SELECT id FROM sign_in_limit_hits WHERE key_hash = $1
         ORDER BY hit_at DESC LIMIT 1 FOR UPDATE SKIP LOCKED
       )`,
      [keyHash],
    );
  }

  async deleteHits(queryable: Queryable, keyHash: Buffer): Promise<void> {
    await queryable.query('DELETE FROM sign_in_limit_hits WHERE key_hash = $1', [keyHash]);
  }

  async deleteHitsBefore(queryable: Queryable, instant: Date): Promise<void> {
    await queryable.query('DELETE FROM sign_in_limit_hits WHERE hit_at < $1', [instant]);
  }
}
