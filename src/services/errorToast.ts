import { i18n } from '@/i18n/i18n';
import { getErrorMessage } from '@/utils/errors/errorMessages';

import { showToast } from './toast';

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'error', message: getErrorMessage(error, i18n.t) });
}
