import type { INestApplicationContext } from '@nestjs/common';
import { ApplicationsService } from '../../src/applications/applications.service';
import type { ApplicationDto } from '../../src/applications/dto/application.dto';
import type { CreateApplicationDto } from '../../src/applications/dto/create-application.dto';
import { createUser } from './user';

export function buildApplication(
  overrides: Partial<CreateApplicationDto> = {},
): CreateApplicationDto {
  return {
    name: 'Neus Ferrer',
    links: ['https://example.com/neus'],
    pitch: 'I know every market by the sea.',
    areaFocus: 'El Cabanyal',
    ...overrides,
  };
}

/** Creates a pending application, by default from a new member. */
export async function createApplication(
  app: INestApplicationContext,
  { userId, ...overrides }: Partial<CreateApplicationDto> & { userId?: string } = {},
): Promise<ApplicationDto> {
  const applicantId = userId ?? (await createUser(app)).id;
  return app.get(ApplicationsService).createApplication(applicantId, buildApplication(overrides));
}
