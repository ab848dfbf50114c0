import { Module } from '@nestjs/common';
import { Environment } from '../config/environment';
import { Geocoder } from './geocoder';
import { GeocodingController } from './geocoding.controller';
import { BUNDLED_STREET_INDEX_PATH, readStreetIndex } from './street-index';

async function loadGeocoder(environment: Environment): Promise<Geocoder> {
  return new Geocoder(
    await readStreetIndex(environment.STREET_INDEX_PATH ?? BUNDLED_STREET_INDEX_PATH),
  );
}

@Module({
  controllers: [GeocodingController],
  providers: [{ provide: Geocoder, useFactory: loadGeocoder, inject: [Environment] }],
})
export class GeocodingModule {}
