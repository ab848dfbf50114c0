import { ApiProperty } from '@nestjs/swagger';
import { TextProperty } from '../../common/validation';

const MAX_REFRESH_TOKEN_LENGTH = 500;

export class RefreshTokenDto {
  @TextProperty({ maxLength: MAX_REFRESH_TOKEN_LENGTH })
  refreshToken!: string;
}

export class TokensDto {
  @ApiProperty({ description: 'A JWT for the Authorization header.' })
  accessToken!: string;

  @ApiProperty({ description: 'Opaque. Every refresh replaces it.' })
  refreshToken!: string;
}
