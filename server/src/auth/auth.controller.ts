import { Body, Controller, HttpCode, HttpStatus, Ip, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../common/access/public.decorator';
import {
  RequestSignInCodeDto,
  SignInCodeSentDto,
  SignInResultDto,
  VerifySignInCodeDto,
} from './dto/sign-in.dto';
import { RefreshTokenDto, TokensDto } from './dto/tokens.dto';
import { SessionsService } from './sessions.service';
import { SignInService } from './sign-in.service';

@Public()
@Controller('auth')
export class AuthController {
  constructor(
    private readonly signInService: SignInService,
    private readonly sessionsService: SessionsService,
  ) {}

  @Post('code')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: SignInCodeSentDto })
  requestSignInCode(
    @Body() body: RequestSignInCodeDto,
    @Ip() clientAddress: string,
  ): Promise<SignInCodeSentDto> {
    return this.signInService.requestCode(body, clientAddress);
  }

  @Post('verify')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: SignInResultDto })
  verifySignInCode(
    @Body() body: VerifySignInCodeDto,
    @Ip() clientAddress: string,
  ): Promise<SignInResultDto> {
    return this.signInService.verifyCode(body, clientAddress);
  }

  @Post('refresh')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ type: TokensDto })
  refreshTokens(@Body() body: RefreshTokenDto): Promise<TokensDto> {
    return this.sessionsService.refreshTokens(body.refreshToken);
  }

  @Post('sign-out')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse()
  signOut(@Body() body: RefreshTokenDto): Promise<void> {
    return this.sessionsService.revokeSession(body.refreshToken);
  }
}
