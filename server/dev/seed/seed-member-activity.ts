import { getCollectionNameKey } from '../../src/collections/collection-name';
import { CREATOR_KEYS, type CreatorKey } from '../sample-data/sample-creators';
import { FOLLOWED_CREATORS, SAMPLE_COLLECTIONS } from '../sample-data/sample-members';
import { TEST_LOGINS } from '../sample-data/test-logins';
import { createSampleId, getSeededFraction } from './deterministic-values';
import type { SampleMember } from './seed-accounts';
import { type SeedContext, subtractHours } from './seed-context';

function listFollowedCreators({ email }: SampleMember): CreatorKey[] {
  return email === TEST_LOGINS.member
    ? FOLLOWED_CREATORS
    : CREATOR_KEYS.filter((key, index) => getSeededFraction(key + email) < 0.9 - index * 0.1);
}

export async function seedFollows(
  { transaction, now, creatorIds }: SeedContext,
  members: SampleMember[],
): Promise<void> {
  for (const member of members) {
    await transaction.query(
      'INSERT INTO follows (user_id, creator_id, created_at) SELECT $1, unnest($2::uuid[]), $3',
      [member.id, listFollowedCreators(member).map((key) => creatorIds[key]), now],
    );
  }
}

/** The plans are saved with "Any date", so the collections have upcoming plans on any day. */
export async function seedCollections(
  { transaction, now }: SeedContext,
  userId: string,
): Promise<void> {
  for (const [collectionIndex, [name, covers]] of Object.entries(SAMPLE_COLLECTIONS).entries()) {
    const collectionId = createSampleId(`collection/${name}`);
    const lastSavedAt = subtractHours(now, 24 * (collectionIndex + 1));
    await transaction.query(
      `INSERT INTO collections (id, user_id, name, name_key, created_at)
       VALUES ($1, $2, $3, $4, $5)`,
      [
        collectionId,
        userId,
        name,
        getCollectionNameKey(name),
        subtractHours(lastSavedAt, covers.length),
      ],
    );
    for (const [planIndex, cover] of covers.entries()) {
      await transaction.query(
        'INSERT INTO saved_plans (collection_id, plan_id, saved_at) VALUES ($1, $2, $3)',
        [collectionId, createSampleId(cover), subtractHours(lastSavedAt, planIndex)],
      );
    }
  }
}
