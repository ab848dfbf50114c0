import type { UserRole } from '../../src/common/enums';

export const TEST_LOGINS: Record<UserRole, string> = {
  member: 'member@example.com',
  creator: 'creator@example.com',
  reviewer: 'reviewer@example.com',
};
