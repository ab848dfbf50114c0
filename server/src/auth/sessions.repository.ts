import { Injectable } from '@nestjs/common';
import type { AuthenticatedUser } from '../common/access/current-user.decorator';
import { Database } from '../database/database';
import { prepareStatement, type Queryable } from '../database/queryable';

interface NewSession {
  sessionId: string;
  userId: string;
  tokenHash: Buffer;
  expiresAt: Date;
}

interface TokenRotation {
  sessionId: string;
  presentedTokenHash: Buffer;
  nextTokenHash: Buffer;
  now: Date;
  expiresAt: Date;
}

const FIND_SESSION_USER = prepareStatement(
  `SELECT users.id, users.role, sessions.id AS "sessionId"
   FROM sessions JOIN users ON users.id = sessions.user_id
   WHERE sessions.id = $1`,
);

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  async insertSession(transaction: Queryable, session: NewSession): Promise<void> {
    await transaction.query(
      'INSERT INTO sessions (id, user_id, refresh_token_hash, expires_at) VALUES ($1, $2, $3, $4)',
      [session.sessionId, session.userId, session.tokenHash, session.expiresAt],
    );
  }

  async findSessionUser(sessionId: string): Promise<AuthenticatedUser | undefined> {
    const { rows } = await this.database.query<AuthenticatedUser>(FIND_SESSION_USER, [sessionId]);
    return rows[0];
  }

  /** Returns the user id if `presentedTokenHash` is the session's current or previous token. */
  async rotateRefreshToken(rotation: TokenRotation): Promise<string | undefined> {
    const { sessionId, presentedTokenHash, nextTokenHash, now, expiresAt } = rotation;
    const { rows } = await this.database.query<{ userId: string }>(
      `UPDATE sessions
       SET previous_refresh_token_hash = $2, refresh_token_hash = $3, expires_at = $5
       WHERE id = $1 AND $2 IN (refresh_token_hash, previous_refresh_token_hash) AND expires_at > $4
       RETURNING user_id AS "userId"`,
      [sessionId, presentedTokenHash, nextTokenHash, now, expiresAt],
    );
    return rows.at(0)?.userId;
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
  }

  async deleteExpiredSessions(now: Date): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
  }
}
