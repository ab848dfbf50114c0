import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable';

interface DeviceToken {
  token: string;
  userId: string;
  sessionId: string;
  platform: string;
}

@Injectable()
export class DeviceTokensRepository {
  /** A session has one token, and a token belongs to the latest session on its device. */
  async replaceDeviceToken(transaction: Queryable, deviceToken: DeviceToken): Promise<void> {
    const { token, userId, sessionId, platform } = deviceToken;
    await transaction.query('DELETE FROM device_tokens WHERE session_id = $1 AND token <> $2', [
      sessionId,
      token,
    ]);
    await transaction.query(
      `INSERT INTO device_tokens (token, user_id, session_id, platform)
       SELECT $1, $2, id, $4 FROM sessions WHERE id = $3 FOR KEY SHARE
       ON CONFLICT (token) DO UPDATE SET user_id = $2, session_id = $3, platform = $4`,
      [token, userId, sessionId, platform],
    );
  }

  async deleteDeviceToken(transaction: Queryable, userId: string, token: string): Promise<void> {
    await transaction.query('DELETE FROM device_tokens WHERE user_id = $1 AND token = $2', [
      userId,
      token,
    ]);
  }
}
