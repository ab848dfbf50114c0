import type { INestApplicationContext } from '@nestjs/common';
import { Database } from '../../src/database/database';
import { PlanPublisher } from '../../src/plans/plan-publisher';

export async function archivePlan(app: INestApplicationContext, planId: string): Promise<void> {
  await app.get(PlanPublisher).archivePlan(app.get(Database), planId);
}
