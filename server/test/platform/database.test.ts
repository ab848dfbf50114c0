import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { Database } from '../../src/database/database';
import { cloneDatabase, type ScratchDatabase } from '../support/scratch-database';

describe('Database', () => {
  let scratchDatabase: ScratchDatabase;
  let database: Database;

  beforeAll(async () => {
    scratchDatabase = await cloneDatabase();
    database = new Database(scratchDatabase.url);
    await database.query('CREATE TABLE entries (id integer)');
  });
  afterAll(async () => {
    await database.close();
    await scratchDatabase.drop();
  });

  it('reads prices and counts as numbers, and days as strings', async () => {
    const { rows } = await database.query(
      `SELECT 6.50 AS price, count(*), DATE '2027-03-28' AS day`,
    );

    expect(rows).toEqual([{ price: 6.5, count: 1, day: '2027-03-28' }]);
  });

  it('rolls a transaction back when its callback rejects', async () => {
    const result = database.transaction(async (transaction) => {
      await transaction.query('INSERT INTO entries VALUES (1)');
      throw new Error('callback failed');
    });

    await expect(result).rejects.toThrow('callback failed');
    expect((await database.query('SELECT FROM entries')).rowCount).toBe(0);
  });
});
