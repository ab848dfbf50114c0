import type { AppServices } from '@/services/appServices';
import type { ResponseCache } from '@/services/responseCache';
import type { TokenManager } from '@/services/tokenManager';

/** The `extra` argument of thunks, listeners and the base query. */
export interface StoreServices extends AppServices {
  responseCache: ResponseCache;
  tokenManager: TokenManager;
}
