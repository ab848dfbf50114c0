import type { INestApplicationContext } from '@nestjs/common';
import { Clock } from '../../src/common/clock';
import { Language } from '../../src/common/enums';
import { Database } from '../../src/database/database';
import type { UserDto } from '../../src/users/dto/user.dto';
import { UsersRepository } from '../../src/users/users.repository';
import { CREATOR_KEYS, SAMPLE_CREATORS } from '../sample-data/sample-creators';
import { MEMBER_NAMES } from '../sample-data/sample-members';
import { TEST_LOGINS } from '../sample-data/test-logins';
import type { CreatorIds } from './seed-context';

type Account = Pick<UserDto, 'email' | 'role' | 'locale'> & { displayName: string };

export interface SampleMember extends Account {
  id: string;
}

/** Keeps a developer's changes to an existing account, but restores its role. */
async function seedAccount(app: INestApplicationContext, account: Account): Promise<SampleMember> {
  const database = app.get(Database);
  const usersRepository = app.get(UsersRepository);
  const createdAt = app.get(Clock).getCurrentTime();
  const user = await usersRepository.findOrCreateUser(database, { ...account, createdAt });
  const displayName = user.displayName ?? account.displayName;
  await usersRepository.updateUser(database, user.id, { displayName, role: account.role });
  return { ...account, id: user.id };
}

export async function seedCreators(app: INestApplicationContext): Promise<CreatorIds> {
  const entries = await Promise.all(
    CREATOR_KEYS.map(async (key) => {
      const { email, displayName, language, bio, socialLinks, areaFocus } = SAMPLE_CREATORS[key];
      const { id } = await seedAccount(app, {
        email,
        displayName,
        locale: language,
        role: 'creator',
      });
      await app.get(Database).query(
        `INSERT INTO creators (user_id, bio, social_links, area_focus) VALUES ($1, $2, $3, $4)
         ON CONFLICT DO NOTHING`,
        [id, bio, socialLinks, areaFocus],
      );
      return [key, id];
    }),
  );
  return Object.fromEntries(entries) as CreatorIds;
}

export async function seedReviewer(app: INestApplicationContext): Promise<void> {
  await seedAccount(app, {
    email: TEST_LOGINS.reviewer,
    displayName: 'Clara Montesinos',
    locale: 'en',
    role: 'reviewer',
  });
}

export function seedTestMember(app: INestApplicationContext): Promise<SampleMember> {
  return seedAccount(app, {
    email: TEST_LOGINS.member,
    displayName: 'Lucía M.',
    locale: 'en',
    role: 'member',
  });
}

export function seedOtherMembers(app: INestApplicationContext): Promise<SampleMember[]> {
  return Promise.all(
    Object.values(Language).flatMap((locale) =>
      MEMBER_NAMES[locale].map((displayName, index) =>
        seedAccount(app, {
          email: `member-${locale}-${index}@example.com`,
          displayName,
          locale,
          role: 'member',
        }),
      ),
    ),
  );
}

export function getMemberId(members: SampleMember[], displayName: string): string {
  const member = members.find((candidate) => candidate.displayName === displayName);
  if (!member) {
    throw new Error(`No sample member has displayName "${displayName}"`);
  }
  return member.id;
}
