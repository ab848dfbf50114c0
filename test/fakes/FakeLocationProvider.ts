import type { LocationProvider } from '@/services/locationProvider';

import { FakePermissionSource } from './FakePermissionSource';

export class FakeLocationProvider extends FakePermissionSource implements LocationProvider {
  /** Defaults to Plaça de l'Ajuntament. */
  position: { lat: number; lon: number } | null = { lat: 39.46991, lon: -0.37629 };

  async getPosition(): Promise<{ lat: number; lon: number } | null> {
    return this.position;
  }
}
