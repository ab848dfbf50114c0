import { LIMITS } from '../../common/limits';
import { TextProperty } from '../../common/validation';

export class ModerationReasonDto {
  @TextProperty({
    maxLength: LIMITS.reasonLength,
    multiline: true,
    description: 'Shown to the author',
  })
  reason!: string;
}
