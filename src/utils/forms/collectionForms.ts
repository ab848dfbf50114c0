import { LIMITS } from '@/constants/contract.generated';
import type { CollectionNameDto } from '@/store/api/api.generated';

import { TextRule } from './fieldRules';

export class CollectionForm implements CollectionNameDto {
  @TextRule({ maxLength: LIMITS.collectionNameLength })
  name = '';
}
