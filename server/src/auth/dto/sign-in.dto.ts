import { ApiProperty } from '@nestjs/swagger';
import { isEmail } from 'class-validator';
import { Language } from '../../common/enums';
import { FieldErrorCode } from '../../common/errors/field-error-code';
import { LIMITS } from '../../common/limits';
import { EnumProperty, ValidatedProperty } from '../../common/validation';
import { UserDto } from '../../users/dto/user.dto';
import { normalizeEmail } from '../../users/normalize-email';
import { TokensDto } from './tokens.dto';

// isEmail accepts line breaks inside a quoted local part, and throws on a lone surrogate.
const FORBIDDEN_EMAIL_CHARACTER_PATTERN = /["\s\p{Control}\p{Surrogate}]/u;
const CODE_PATTERN = new RegExp(`^\\d{${LIMITS.signInCodeLength}}$`);

function EmailProperty(): PropertyDecorator {
  return ValidatedProperty(
    {
      schema: { type: String, format: 'email', maxLength: LIMITS.emailLength },
      parseString: normalizeEmail,
      constraints: [
        {
          code: FieldErrorCode.INVALID_EMAIL,
          limit: LIMITS.emailLength,
          requirement: `must be an email address of at most ${LIMITS.emailLength} characters`,
          isSatisfied: (value) =>
            typeof value === 'string' &&
            !FORBIDDEN_EMAIL_CHARACTER_PATTERN.test(value) &&
            isEmail(value),
        },
      ],
    },
    { description: 'Trimmed and lower-cased.' },
  );
}

function SignInCodeProperty(): PropertyDecorator {
  return ValidatedProperty(
    {
      schema: { type: String },
      parseString: (text) => text.replace(/[\s-]/g, ''),
      constraints: [
        {
          code: FieldErrorCode.INVALID,
          requirement: `must be a string of ${LIMITS.signInCodeLength} digits`,
          isSatisfied: (value) => typeof value === 'string' && CODE_PATTERN.test(value),
        },
      ],
    },
    { description: 'Spaces and hyphens are ignored.' },
  );
}

export class RequestSignInCodeDto {
  @EmailProperty()
  email!: string;

  @EnumProperty(Language, 'Language', {
    optional: true,
    description: 'The language of the mail, and of the account if it is new.',
  })
  locale?: Language;
}

export class SignInCodeSentDto {
  @ApiProperty({ type: 'integer', description: 'The wait before another code can be requested.' })
  resendAfterSeconds!: number;
}

export class VerifySignInCodeDto {
  @EmailProperty()
  email!: string;

  @SignInCodeProperty()
  code!: string;
}

export class SignInResultDto extends TokensDto {
  @ApiProperty({ type: UserDto })
  user!: UserDto;
}
