import { Injectable } from '@nestjs/common';
import type { PlanDetailDto } from '../plans/dto/plan-detail.dto';
import { PlanReader } from '../plans/plan-reader';
import type { SavedPlanListDto } from './dto/saved-plan.dto';
import { SavedPlansRepository } from './saved-plans.repository';

/** An archived plan was taken down, so its savers get only what its card needs. */
function redactArchivedPlan(plan: PlanDetailDto): PlanDetailDto {
  return plan.isAvailable
    ? plan
    : { ...plan, body: '', recommendation: '', websiteUrl: null, photos: [] };
}

@Injectable()
export class SavedPlansReader {
  constructor(
    private readonly savedPlansRepository: SavedPlansRepository,
    private readonly planReader: PlanReader,
  ) {}

  async listSavedPlans(userId: string): Promise<SavedPlanListDto> {
    const items = await this.savedPlansRepository.listSavedPlans(userId);
    const planIds = new Set(items.map((item) => item.planId));
    const plans = (await this.planReader.listPlanDetails([...planIds])).map(redactArchivedPlan);
    await this.addCancelledOccurrences({ items, plans });
    return { items, plans };
  }

  /** A plan detail omits cancelled occurrences, so the saved ones are added to `plans` in place. */
  private async addCancelledOccurrences({ items, plans }: SavedPlanListDto): Promise<void> {
    const plansById = new Map(plans.map((plan) => [plan.id, plan]));
    const plansByOccurrenceId = new Map(
      items.map((item) => [item.occurrenceId, plansById.get(item.planId)]),
    );
    const listedIds = new Set(plans.flatMap((plan) => plan.occurrences.map(({ id }) => id)));
    const cancelledIds = [...plansByOccurrenceId.keys()]
      .filter((id) => id !== null)
      .filter((id) => !listedIds.has(id));
    if (cancelledIds.length === 0) {
      return;
    }

    for (const occurrence of await this.planReader.listOccurrenceDetails(cancelledIds)) {
      const plan = plansByOccurrenceId.get(occurrence.id);
      plan?.occurrences.push(occurrence);
      plan?.occurrences.sort((first, second) => first.startsAt.localeCompare(second.startsAt));
    }
  }
}
