import { createSecretKey } from 'node:crypto';
import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { Environment } from '../config/environment';
import { UsersModule } from '../users/users.module';
import { AccessTokensService } from './access-tokens.service';
import { AuthController } from './auth.controller';
import { AuthGuard } from './auth.guard';
import { KeyedHasher } from './keyed-hasher';
import { RefreshTokensService } from './refresh-tokens.service';
import { SessionsRepository } from './sessions.repository';
import { SessionsService } from './sessions.service';
import { SignInCodesRepository } from './sign-in-codes.repository';
import { SignInLimiter } from './sign-in-limiter';
import { SignInLimitsRepository } from './sign-in-limits.repository';
import { SignInService } from './sign-in.service';

@Module({
  imports: [
    UsersModule,
    JwtModule.registerAsync({
      inject: [Environment],
      useFactory: (environment: Environment) => ({
        // Given a string, jsonwebtoken first tries to parse it as a public key on every request.
        secret: createSecretKey(environment.JWT_SECRET, 'utf8'),
      }),
    }),
  ],
  controllers: [AuthController],
  providers: [
    AccessTokensService,
    KeyedHasher,
    RefreshTokensService,
    SessionsRepository,
    SessionsService,
    SignInCodesRepository,
    SignInLimiter,
    SignInLimitsRepository,
    SignInService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
})
export class AuthModule {}
