import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { addDays, getMadridDay } from '../common/madrid-time';
import { Environment } from '../config/environment';
import { Database } from '../database/database';
import { toPhotoDto } from '../media/photo';
import { PlanNotFoundError } from '../plans/plan-not-found.error';
import type { CreatorStatsDto, PlanEvent, StatCountsDto } from './dto/stats.dto';
import { StatsRepository } from './stats.repository';

const PERIOD_DAY_COUNT = 30;

const INCREMENT_BY_EVENT: Record<PlanEvent, Partial<StatCountsDto>> = {
  view: { views: 1 },
  calendarAdd: { calendarAdds: 1 },
};

function sumCounts(countsList: StatCountsDto[]): StatCountsDto {
  const totals = { views: 0, saves: 0, calendarAdds: 0 };
  for (const counts of countsList) {
    totals.views += counts.views;
    totals.saves += counts.saves;
    totals.calendarAdds += counts.calendarAdds;
  }
  return totals;
}

@Injectable()
export class StatsService {
  constructor(
    private readonly database: Database,
    private readonly statsRepository: StatsRepository,
    private readonly environment: Environment,
    private readonly clock: Clock,
  ) {}

  async recordPlanEvent(planId: string, event: PlanEvent): Promise<void> {
    const day = getMadridDay(this.clock.getCurrentTime());
    const isRecorded = await this.statsRepository.incrementCounters(
      this.database,
      { planId, day },
      INCREMENT_BY_EVENT[event],
    );
    if (!isRecorded) {
      throw new PlanNotFoundError(planId);
    }
  }

  async getCreatorStats(creatorId: string): Promise<CreatorStatsDto> {
    const lastDay = getMadridDay(this.clock.getCurrentTime());
    const period = { firstDay: addDays(lastDay, 1 - PERIOD_DAY_COUNT), lastDay };
    const [days, planRows] = await Promise.all([
      this.statsRepository.listDayStats(creatorId, period),
      this.statsRepository.listPlanStats(creatorId, period),
    ]);
    const plans = planRows.map((row) => ({
      ...row,
      coverPhoto: row.coverPhoto && toPhotoDto(row.coverPhoto, this.environment.PUBLIC_URL),
    }));
    return { totals: sumCounts(days), days, plans };
  }
}
