import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiExtension, ApiSecurity } from '@nestjs/swagger';

export const IS_PUBLIC_KEY = 'isPublic';

/** Opens a route or controller to visitors. Every other route needs an access token. */
export function Public(): ClassDecorator & MethodDecorator {
  return applyDecorators(
    SetMetadata(IS_PUBLIC_KEY, true),
    ApiExtension('x-public', true),
    // In OpenAPI, an empty security requirement allows anonymous access.
    ApiSecurity({}),
  );
}
