import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Roles } from '../common/access/roles.decorator';
import { UserRole } from '../common/enums';
import { GeocodeQueryDto } from './dto/geocode-query.dto';
import { GeocodeResultListDto } from './dto/geocode-result.dto';
import { Geocoder } from './geocoder';

@Controller('geocode')
export class GeocodingController {
  constructor(private readonly geocoder: Geocoder) {}

  @Post()
  @Roles(UserRole.Creator)
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: GeocodeResultListDto })
  geocodeAddress(@Body() { query }: GeocodeQueryDto): GeocodeResultListDto {
    return { items: this.geocoder.geocodeAddress(query) };
  }
}
