import 'reflect-metadata';
import { resolve } from 'node:path';
import { plainToInstance, Transform, Type } from 'class-transformer';
import {
  IsEmail,
  IsIn,
  IsInt,
  IsNotEmpty,
  IsOptional,
  IsUrl,
  Matches,
  Max,
  Min,
  MinLength,
  NotEquals,
  validateSync,
} from 'class-validator';
import type { LevelWithSilent } from 'pino';

const LOG_LEVELS: LevelWithSilent[] = [
  'fatal',
  'error',
  'warn',
  'info',
  'debug',
  'trace',
  'silent',
];
const POSTGRES_URL_PATTERN = /^postgres(ql)?:\/\//;
const DATABASE_URL_MESSAGE = 'DATABASE_URL must be a postgres:// URL';

/** The server's settings, named after their environment variables. Also the injection token. */
export class Environment {
  @Matches(POSTGRES_URL_PATTERN, { message: DATABASE_URL_MESSAGE })
  DATABASE_URL!: string;

  @MinLength(32)
  JWT_SECRET!: string;

  @Matches(/^smtps?:\/\//, { message: 'SMTP_URL must be an smtp:// or smtps:// URL' })
  SMTP_URL!: string;

  @IsEmail({ allow_display_name: true, require_tld: false })
  MAIL_FROM!: string;

  /** An absolute path. */
  @Transform(({ value }: { value: string }) => resolve(value))
  @IsNotEmpty()
  MEDIA_DIRECTORY!: string;

  /** The prefix of media URLs, without a trailing slash. */
  @Transform(({ value }: { value: string }) => value.replace(/\/+$/, ''))
  @IsUrl({ protocols: ['http', 'https'], require_protocol: true, require_tld: false })
  PUBLIC_URL!: string;

  @IsNotEmpty()
  HOST: string = '0.0.0.0';

  @Type(() => Number)
  @Max(65_535)
  @Min(0)
  @IsInt()
  PORT: number = 3000;

  /** A number of proxies, or their comma-separated addresses or subnets. */
  @IsOptional()
  @NotEquals('true', {
    message:
      'TRUST_PROXY must be a proxy count or subnet list: "true" lets clients forge addresses',
  })
  TRUST_PROXY?: string;

  @IsIn(LOG_LEVELS)
  LOG_LEVEL: LevelWithSilent = 'info';

  @IsOptional()
  STREET_INDEX_PATH?: string;

  /** Counted for each route and process. Mobile carriers put many users behind one address. */
  @Type(() => Number)
  @Min(1)
  @IsInt()
  WRITES_PER_ADDRESS_PER_MINUTE: number = 1200;

  @Type(() => Number)
  @Min(1)
  @IsInt()
  SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: number = 60;
}

/** Throws one error that names every invalid variable. An empty variable counts as unset. */
export function readEnvironment(variables: NodeJS.ProcessEnv = process.env): Environment {
  const nonEmptyVariables = Object.entries(variables).filter(([, value]) => value);
  const environment = plainToInstance(Environment, Object.fromEntries(nonEmptyVariables));
  const messages = validateSync(environment, { whitelist: true, stopAtFirstError: true }).flatMap(
    (error) => Object.values(error.constraints ?? {}),
  );
  if (messages.length > 0) {
    throw new Error(`Invalid environment: ${messages.join('; ')}`);
  }
  return environment;
}

/** For commands that need the database and none of the other settings. */
export function readDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL ?? '';
  if (!POSTGRES_URL_PATTERN.test(databaseUrl)) {
    throw new Error(DATABASE_URL_MESSAGE);
  }
  return databaseUrl;
}
