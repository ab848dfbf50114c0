import { LIMITS } from '@/constants/contract.generated';
import type { UpdateCreatorDto } from '@/store/api/api.generated';

import { TextRule } from './fieldRules';
import { LinkListRule } from './linkRules';

export class CreatorProfileForm implements UpdateCreatorDto {
  @TextRule({ maxLength: LIMITS.bioLength, isOptional: true })
  bio = '';

  @LinkListRule()
  socialLinks: string[] = [];
}
