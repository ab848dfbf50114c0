import type { Request } from 'express';

export function isReadRequest(request: Request): boolean {
  return request.method === 'GET' || request.method === 'HEAD';
}
