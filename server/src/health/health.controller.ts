import { Controller, Get, Header } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type HealthCheckResult,
  HealthCheckService,
  HealthIndicatorService,
} from '@nestjs/terminus';
import { Public } from '../common/access/public.decorator';
import { Database } from '../database/database';

@Controller('health')
export class HealthController {
  constructor(
    private readonly healthCheckService: HealthCheckService,
    private readonly healthIndicatorService: HealthIndicatorService,
    private readonly database: Database,
  ) {}

  @Public()
  @Get()
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ description: 'The database answers queries. Otherwise the status is 503.' })
  getHealth(): Promise<HealthCheckResult> {
    return this.healthCheckService.check([
      async () => {
        await this.database.query('SELECT 1');
        return this.healthIndicatorService.check('database').up();
      },
    ]);
  }
}
