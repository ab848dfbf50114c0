import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';
import { description, version } from '../package.json';
import { AppModule } from '../src/app.module';
import { AREAS } from '../src/areas/areas';
import { SystemClock } from '../src/common/clock';
import { ErrorDto } from '../src/common/errors/error.dto';
import { LIMITS } from '../src/common/limits';
import { ConsoleMailer } from './console-mailer';
import { createDevelopmentEnvironment } from './development-environment';

export async function createOpenApiDocument(): Promise<OpenAPIObject> {
  const appModule = AppModule.forRoot({
    environment: createDevelopmentEnvironment(),
    clock: new SystemClock(),
    mailer: new ConsoleMailer(),
  });
  // Preview mode instantiates no provider, so it needs no database.
  const app = await NestFactory.create(appModule, { preview: true, logger: ['error'] });
  const config = new DocumentBuilder()
    .setTitle('Eixim API')
    .setDescription(description)
    .setVersion(version)
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .addGlobalResponse({ status: 'default', description: 'An error.', type: ErrorDto })
    .addExtension('x-limits', LIMITS)
    .addExtension('x-areas', AREAS)
    .build();
  return SwaggerModule.createDocument(app, config, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
}
