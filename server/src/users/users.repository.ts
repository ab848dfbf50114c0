import { Injectable } from '@nestjs/common';
import type { Language, UserRole } from '../common/enums';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import type { UpdateUserDto, UserDto } from './dto/user.dto';

interface NewUser {
  email: string;
  locale: Language;
  createdAt: Date;
}

type UserChanges = UpdateUserDto & { role?: UserRole };

const USER_COLUMNS = `id, email, display_name AS "displayName", role, locale,
  reminders_on AS "remindersOn", created_at AS "createdAt"`;

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  async findUser(userId: string): Promise<UserDto | undefined> {
    const { rows } = await this.database.query<UserDto>(
      `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
      [userId],
    );
    return rows[0];
  }

  async findUserByEmail(email: string): Promise<UserDto | undefined> {
    const { rows } = await this.database.query<UserDto>(
      `SELECT ${USER_COLUMNS} FROM users WHERE email = $1`,
      [email],
    );
    return rows[0];
  }

  async lockUser(transaction: Queryable, userId: string): Promise<UserDto | undefined> {
    const { rows } = await transaction.query<UserDto>(
      `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
      [userId],
    );
    return rows[0];
  }

  async findOrCreateUser(transaction: Queryable, user: NewUser): Promise<UserDto> {
    // The no-op update makes RETURNING yield an existing row too.
    const { rows } = await transaction.query<UserDto>(
      `INSERT INTO users (email, locale, created_at) VALUES ($1, $2, $3)
       ON CONFLICT (email) DO UPDATE SET locale = users.locale
       RETURNING ${USER_COLUMNS}`,
      [user.email, user.locale, user.createdAt],
    );
    return rows[0];
  }

  /** Fields that `changes` omits keep their values. */
  async updateUser(transaction: Queryable, userId: string, changes: UserChanges): Promise<UserDto> {
    const { rows } = await transaction.query<UserDto>(
      `UPDATE users
       SET display_name = coalesce($2, display_name), locale = coalesce($3, locale),
         reminders_on = coalesce($4, reminders_on), role = coalesce($5, role)
       WHERE id = $1
       RETURNING ${USER_COLUMNS}`,
      [userId, changes.displayName, changes.locale, changes.remindersOn, changes.role],
    );
    return rows[0];
  }

  /** Foreign keys cascade to everything that the user owns, except plans and photos. */
  async deleteUser(transaction: Queryable, userId: string): Promise<void> {
    // A reviewer's reason is a message to the creator, and can contain their name.
    await transaction.query(
      'DELETE FROM plan_archivals WHERE plan_id IN (SELECT id FROM plans WHERE creator_id = $1)',
      [userId],
    );
    await transaction.query('DELETE FROM users WHERE id = $1', [userId]);
  }
}
