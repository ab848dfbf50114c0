import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import type { ApplicationStatus } from './application-status';
import type { CreateApplicationDto } from './dto/create-application.dto';

export interface Application extends CreateApplicationDto {
  id: string;
  userId: string;
  status: ApplicationStatus;
  reason: string | null;
  createdAt: Date;
}

export interface ApplicationDecision {
  status: Exclude<ApplicationStatus, 'pending'>;
  reason: string | null;
  reviewerId: string;
}

const APPLICATION_COLUMNS = `id, user_id AS "userId", name, links, pitch,
  area_focus AS "areaFocus", status, reason, created_at AS "createdAt"`;

@Injectable()
export class ApplicationsRepository {
  constructor(private readonly database: Database) {}

  /** Returns undefined if the user already has a pending application. */
  async insertApplication(
    transaction: Queryable,
    userId: string,
    { name, links, pitch, areaFocus }: CreateApplicationDto,
    now: Date,
  ): Promise<Application | undefined> {
    const { rows } = await transaction.query<Application>(
      `INSERT INTO creator_applications (user_id, name, links, pitch, area_focus, created_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (user_id) WHERE status = 'pending' DO NOTHING
       RETURNING ${APPLICATION_COLUMNS}`,
      [userId, name, links, pitch, areaFocus, now],
    );
    return rows[0];
  }

  async findLatestApplication(userId: string): Promise<Application | undefined> {
    const { rows } = await this.database.query<Application>(
      `SELECT ${APPLICATION_COLUMNS} FROM creator_applications
       WHERE user_id = $1
       ORDER BY sequence_number DESC
       LIMIT 1`,
      [userId],
    );
    return rows[0];
  }

  async listPendingApplications(): Promise<Application[]> {
    const { rows } = await this.database.query<Application>(
      `SELECT ${APPLICATION_COLUMNS} FROM creator_applications
       WHERE status = 'pending'
       ORDER BY created_at, sequence_number`,
    );
    return rows;
  }

  /** Locks the applicant's row, as account deletion does, and then reads the application. */
  async lockApplication(transaction: Queryable, id: string): Promise<Application | undefined> {
    await transaction.query(
      `SELECT FROM users
       WHERE id = (SELECT user_id FROM creator_applications WHERE id = $1)
       FOR NO KEY UPDATE`,
      [id],
    );
    const { rows } = await transaction.query<Application>(
      `SELECT ${APPLICATION_COLUMNS} FROM creator_applications WHERE id = $1`,
      [id],
    );
    return rows[0];
  }

  async recordDecision(
    transaction: Queryable,
    id: string,
    { status, reason, reviewerId }: ApplicationDecision,
    now: Date,
  ): Promise<void> {
    await transaction.query(
      `UPDATE creator_applications SET status = $2, reason = $3, decided_by = $4, decided_at = $5
       WHERE id = $1`,
      [id, status, reason, reviewerId, now],
    );
  }
}
