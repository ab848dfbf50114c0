import { ApiProperty } from '@nestjs/swagger';
import { Language, UserRole } from '../../common/enums';
import { LIMITS } from '../../common/limits';
import { BooleanProperty, EnumProperty, TextProperty } from '../../common/validation';

/** The signed-in user's own account. No route returns it to another user. */
export class UserDto {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ format: 'email' })
  email!: string;

  @ApiProperty({ type: String, nullable: true })
  displayName!: string | null;

  @ApiProperty({ enum: UserRole, enumName: 'UserRole' })
  role!: UserRole;

  @ApiProperty({ enum: Language, enumName: 'Language' })
  locale!: Language;

  @ApiProperty()
  remindersOn!: boolean;

  @ApiProperty()
  createdAt!: Date;
}

export class UpdateUserDto {
  @TextProperty({ maxLength: LIMITS.displayNameLength, optional: true })
  displayName?: string;

  @EnumProperty(Language, 'Language', { optional: true })
  locale?: Language;

  @BooleanProperty({ optional: true })
  remindersOn?: boolean;
}
