import { randomUUID } from 'node:crypto';
import type { INestApplicationContext } from '@nestjs/common';
import { AccessTokensService } from '../../src/auth/access-tokens.service';
import { SessionsService } from '../../src/auth/sessions.service';
import { Clock } from '../../src/common/clock';
import { Language, UserRole } from '../../src/common/enums';
import { CreatorsRepository } from '../../src/creators/creators.repository';
import { Database } from '../../src/database/database';
import type { UserDto } from '../../src/users/dto/user.dto';
import { UsersRepository } from '../../src/users/users.repository';

export type UserOverrides = Partial<
  Pick<UserDto, 'email' | 'displayName' | 'role' | 'locale' | 'remindersOn'>
>;

export interface TestUser extends UserDto {
  refreshToken: string;
  /** Signed on each read, so moving the clock does not expire it. */
  readonly accessToken: string;
  readonly headers: { Authorization: string };
}

/** Creates a signed-in user. A creator also gets an empty creator profile. */
export function createUser(
  app: INestApplicationContext,
  overrides: UserOverrides = {},
): Promise<TestUser> {
  const {
    email = `${randomUUID()}@example.com`,
    displayName = 'Marta Gil',
    role = UserRole.Member,
    locale = Language.English,
    remindersOn,
  } = overrides;
  const usersRepository = app.get(UsersRepository);
  const accessTokensService = app.get(AccessTokensService);
  const createdAt = app.get(Clock).getCurrentTime();

  return app.get(Database).transaction(async (transaction) => {
    const { id } = await usersRepository.findOrCreateUser(transaction, {
      email,
      locale,
      createdAt,
    });
    const changes = { displayName: displayName ?? undefined, role, remindersOn };
    const user = await usersRepository.updateUser(transaction, id, changes);
    if (role === UserRole.Creator) {
      await app.get(CreatorsRepository).upsertCreator(transaction, id, {});
    }
    const tokens = await app.get(SessionsService).createSession(transaction, id);
    const sessionId = accessTokensService.verifyAccessToken(tokens.accessToken);

    const testUser: TestUser = {
      ...user,
      refreshToken: tokens.refreshToken,
      get accessToken() {
        return accessTokensService.signAccessToken(id, sessionId);
      },
      get headers() {
        return { Authorization: `Bearer ${this.accessToken}` };
      },
    };
    return testUser;
  });
}
