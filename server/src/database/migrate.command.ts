import { runCommand } from '../common/run-command';
import { readDatabaseUrl } from '../config/environment';
import { applyMigrations } from './apply-migrations';

runCommand(async () => {
  const names = await applyMigrations(readDatabaseUrl());
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'No pending migrations');
});
