import { Min } from 'class-validator';

import { LIMITS } from '@/constants/contract.generated';
import { i18n } from '@/i18n/i18n';
import type { WriteReviewDto } from '@/store/api/api.generated';

import { TextRule } from './fieldRules';

export class ReviewForm implements WriteReviewDto {
  /** 0 until a star is chosen. */
  @Min(LIMITS.minRating, { message: () => i18n.t('reviews.form.ratingRequired') })
  rating = 0;

  @TextRule({ maxLength: LIMITS.reviewLength, isOptional: true })
  text = '';
}
