import { UserRole } from '../common/enums';
import { runCommand } from '../common/run-command';
import { readDatabaseUrl } from '../config/environment';
import { Database } from '../database/database';
import { setUserRole } from './set-user-role';

const ROLES = Object.values(UserRole);

runCommand(async () => {
  const [email, roleName] = process.argv.slice(2);
  const role = ROLES.find((candidate) => candidate === roleName);
  if (!email || !role) {
    throw new Error(`Usage: npm run set-role -- EMAIL ${ROLES.join('|')}`);
  }

  const database = new Database(readDatabaseUrl());
  await setUserRole(database, email, role).finally(() => database.close());
  console.log(`${email} is now a ${role}`);
});
