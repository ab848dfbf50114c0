import { showErrorToast } from './errorToast';
import { showToast } from './toast';

export interface MutationResult {
  error?: unknown;
}

export function showResultToast({ error }: MutationResult, successMessage: string): void {
  if (error) showErrorToast(error);
  else showToast({ message: successMessage, tone: 'success' });
}
