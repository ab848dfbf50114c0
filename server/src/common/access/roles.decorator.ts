import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiExtension } from '@nestjs/swagger';
import type { UserRole } from '../enums';

export const ROLES_KEY = 'roles';

/** Restricts a route or controller to users with one of `roles`. */
export function Roles(...roles: UserRole[]): ClassDecorator & MethodDecorator {
  return applyDecorators(SetMetadata(ROLES_KEY, roles), ApiExtension('x-roles', roles));
}
