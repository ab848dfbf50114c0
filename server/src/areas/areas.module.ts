import { Module } from '@nestjs/common';
import { PlansModule } from '../plans/plans.module';
import { AreasController } from './areas.controller';
import { AreasRepository } from './areas.repository';
import { AreasService } from './areas.service';

@Module({
  imports: [PlansModule],
  controllers: [AreasController],
  providers: [AreasRepository, AreasService],
})
export class AreasModule {}
