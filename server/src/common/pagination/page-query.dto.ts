import { LIMITS } from '../limits';
import { NumberProperty, TextProperty } from '../validation';

export const DEFAULT_PAGE_SIZE = 20;
const MAX_CURSOR_LENGTH = 500;

export class PageQueryDto {
  @NumberProperty({
    minimum: 1,
    maximum: LIMITS.pageSize,
    maxDecimalPlaces: 0,
    optional: true,
    description: `Defaults to ${DEFAULT_PAGE_SIZE}.`,
  })
  limit: number = DEFAULT_PAGE_SIZE;

  @TextProperty({
    maxLength: MAX_CURSOR_LENGTH,
    optional: true,
    description: 'The `nextCursor` of the previous page.',
  })
  cursor?: string;
}
