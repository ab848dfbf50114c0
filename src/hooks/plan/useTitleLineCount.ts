import { useIsLargeText } from '@/hooks/ui/useIsLargeText';

/** Returns the number of lines after which a card truncates a plan's title. */
export function useTitleLineCount(): number {
  return useIsLargeText() ? 4 : 2;
}
