import type { INestApplicationContext } from '@nestjs/common';
import { Clock } from '../../src/common/clock';
import { getMadridDay } from '../../src/common/madrid-time';
import { Database } from '../../src/database/database';
import type { Queryable } from '../../src/database/queryable';
import { SAMPLE_PLANS } from '../sample-data/sample-plans';
import { createSampleId } from './deterministic-values';
import { seedCreators, seedOtherMembers, seedReviewer, seedTestMember } from './seed-accounts';
import { seedCollections, seedFollows } from './seed-member-activity';
import { seedPhotos } from './seed-photos';
import { extendSamplePlan, listMissingPlans, publishSamplePlan } from './seed-plans';
import { reschedulePendingRevisions, seedApplications, seedRevisions } from './seed-review-queue';
import { seedFeaturedReviews, seedGeneratedReviews } from './seed-reviews';
import { seedStatistics } from './seed-statistics';

/** Rows of `plans` are never deleted, so any sample plan shows that a seed has completed. */
async function isSeeded(database: Queryable): Promise<boolean> {
  const planId = createSampleId(SAMPLE_PLANS[0].cover);
  const { rowCount } = await database.query('SELECT FROM plans WHERE id = $1', [planId]);
  return rowCount === 1;
}

/**
 * Runs on every start. The first run creates everything; later runs restore deleted sample
 * accounts and add dates and statistics up to the current day, and undo nothing else.
 */
export async function seedSampleData(app: INestApplicationContext): Promise<void> {
  const database = app.get(Database);
  const now = app.get(Clock).getCurrentTime();
  const isFirstRun = !(await isSeeded(database));

  await seedReviewer(app);
  const creatorIds = await seedCreators(app);
  const testMember = await seedTestMember(app);
  const otherMembers = await seedOtherMembers(app);
  const missingPlans = await listMissingPlans(database);
  const photoKeysByCover = await seedPhotos(app, missingPlans, creatorIds);

  await database.transaction(async (transaction) => {
    const context = { app, transaction, now, today: getMadridDay(now), creatorIds };
    for (const plan of SAMPLE_PLANS) {
      if (missingPlans.includes(plan)) {
        await publishSamplePlan(context, plan, photoKeysByCover);
      } else {
        await extendSamplePlan(context, plan);
      }
    }
    await seedStatistics(context);

    if (isFirstRun) {
      await seedFollows(context, [testMember, ...otherMembers]);
      await seedFeaturedReviews(context, [testMember, ...otherMembers]);
      await seedGeneratedReviews(context, otherMembers);
      await seedCollections(context, testMember.id);
      await seedApplications(context, otherMembers);
      await seedRevisions(context);
    } else {
      await reschedulePendingRevisions(context);
    }
  });
}
