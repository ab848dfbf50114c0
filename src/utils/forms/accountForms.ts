import { Transform } from 'class-transformer';
import { IsEmail, MinLength } from 'class-validator';

import { LIMITS } from '@/constants/contract.generated';
import { i18n } from '@/i18n/i18n';
import type {
  RequestSignInCodeDto,
  UpdateUserDto,
  VerifySignInCodeDto,
} from '@/store/api/api.generated';

import { TextRule } from './fieldRules';

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export class EmailForm implements RequestSignInCodeDto {
  @Transform(({ value }) => normalizeEmail(String(value)))
  @IsEmail({}, { message: () => i18n.t('errors.fields.INVALID_EMAIL') })
  email = '';
}

export class SignInCodeForm implements Pick<VerifySignInCodeDto, 'code'> {
  @MinLength(LIMITS.signInCodeLength, {
    message: () => i18n.t('account.code.incomplete', { digitCount: LIMITS.signInCodeLength }),
  })
  code = '';
}

export class DisplayNameForm implements UpdateUserDto {
  @TextRule({ maxLength: LIMITS.displayNameLength })
  displayName = '';
}
