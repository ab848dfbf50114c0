import type { AppServices } from '@/services/appServices';
import type { TokenManager } from '@/services/tokenManager';

/** The `extra` argument of thunks, listeners and the base query. */
export interface StoreServices extends AppServices {
  tokenManager: TokenManager;
}
