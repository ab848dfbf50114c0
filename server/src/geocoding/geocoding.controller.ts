import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import { Roles } from '../common/access/roles.decorator';
import { UserRole } from '../common/enums';
import { GeocodeQueryDto } from './dto/geocode-query.dto';
import { GeocodeResultListDto } from './dto/geocode-result.dto';
import { Geocoder } from './geocoder';

@Controller('geocode')
export class GeocodingController {
  constructor(private readonly geocoder: Geocoder) {}

  /** A read that the editor repeats as the creator types. POST keeps the address out of URLs. */
  @Post()
  @SkipThrottle()
  @Roles(UserRole.Creator)
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: GeocodeResultListDto })
  geocodeAddress(@Body() { query }: GeocodeQueryDto): GeocodeResultListDto {
    return { items: this.geocoder.geocodeAddress(query) };
  }
}
