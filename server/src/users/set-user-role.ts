import { UserRole } from '../common/enums';
import { CreatorsRepository } from '../creators/creators.repository';
import type { Database } from '../database/database';
import { normalizeEmail } from './normalize-email';
import { UsersRepository } from './users.repository';

export async function setUserRole(
  database: Database,
  email: string,
  role: UserRole,
): Promise<void> {
  const usersRepository = new UsersRepository(database);
  const user = await usersRepository.findUserByEmail(normalizeEmail(email));
  if (!user) {
    throw new Error(`No account has the email ${email}; the user must sign in once first`);
  }
  if (role === UserRole.Creator && user.displayName === null) {
    throw new Error(`The account ${email} must have a display name to become a creator`);
  }

  await database.transaction(async (transaction) => {
    await usersRepository.updateUser(transaction, user.id, { role });
    if (role === UserRole.Creator) {
      await new CreatorsRepository(database).upsertCreator(transaction, user.id, {});
    }
  });
}
