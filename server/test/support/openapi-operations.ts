import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { UserRole } from '../../src/common/enums';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The part of JSON Schema that openapi.json uses for requests. */
export interface Schema {
  $ref?: string;
  allOf?: Schema[];
  type?: string;
  format?: string;
  pattern?: string;
  enum?: string[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
}

export interface Operation {
  method: Method;
  path: string;
  operationId: string;
  parameters: { name: string; in: 'path' | 'query'; required: boolean; schema: Schema }[];
  requestBody?: { content: Partial<Record<string, { schema: Schema }>> };
  'x-public'?: boolean;
  'x-roles'?: UserRole[];
}

const document = JSON.parse(readFileSync(join(__dirname, '../../openapi.json'), 'utf8')) as {
  paths: Record<string, Record<Method, Operation>>;
  components: { schemas: Record<string, Schema> };
};

export const OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method: method as Method,
      path,
    })),
);

export function resolveSchema(schema: Schema): Schema {
  const reference = schema.$ref ?? schema.allOf?.[0].$ref;
  return reference
    ? document.components.schemas[reference.replace('#/components/schemas/', '')]
    : schema;
}

/** Describes the path or query parameters as one object. */
export function getParameterSchema(operation: Operation, location: 'path' | 'query'): Schema {
  const parameters = operation.parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
}

export function findBodySchema(operation: Operation): Schema | undefined {
  const content = operation.requestBody?.content['application/json'];
  return content && resolveSchema(content.schema);
}
