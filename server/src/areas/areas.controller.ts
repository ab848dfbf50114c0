import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../common/access/public.decorator';
import { PlanFilterQueryDto } from '../plans/dto/plan-filter-query.dto';
import { AreasService } from './areas.service';
import { AreaListDto } from './dto/area.dto';

@Public()
@Controller('areas')
export class AreasController {
  constructor(private readonly areasService: AreasService) {}

  @Get()
  @ApiOkResponse({ type: AreaListDto, description: 'All 19 areas. The `area` filter is ignored' })
  listAreas(@Query() query: PlanFilterQueryDto): Promise<AreaListDto> {
    return this.areasService.listAreas(query);
  }
}
