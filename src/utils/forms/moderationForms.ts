import { LIMITS } from '@/constants/contract.generated';
import type {
  CreateApplicationDto,
  ModerationReasonDto,
  ReportReviewDto,
} from '@/store/api/api.generated';

import { TextRule } from './fieldRules';
import { LinkListRule } from './linkRules';

export class ApplicationForm implements CreateApplicationDto {
  @TextRule({ maxLength: LIMITS.displayNameLength })
  name = '';

  @TextRule({ maxLength: LIMITS.areaFocusLength })
  areaFocus = '';

  @TextRule({ maxLength: LIMITS.pitchLength })
  pitch = '';

  @LinkListRule()
  links: string[] = [];
}

export class ReasonForm implements ModerationReasonDto, ReportReviewDto {
  @TextRule({ maxLength: LIMITS.reasonLength })
  reason = '';
}
