import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request, Response } from 'express';
import type { Observable } from 'rxjs';
import { IS_PUBLIC_KEY } from '../access/public.decorator';
import { isReadRequest } from './read-request';

/** Lets clients revalidate public reads by ETag, and keeps personal data out of every cache. */
@Injectable()
export class CacheControlInterceptor implements NestInterceptor {
  constructor(private readonly reflector: Reflector) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const response = context.switchToHttp().getResponse<Response>();
    if (!response.hasHeader('Cache-Control')) {
      response.setHeader('Cache-Control', this.isCacheable(context) ? 'no-cache' : 'no-store');
    }
    return next.handle();
  }

  private isCacheable(context: ExecutionContext): boolean {
    const request = context.switchToHttp().getRequest<Request>();
    const isPublic = this.reflector.getAllAndOverride<boolean>(IS_PUBLIC_KEY, [
      context.getHandler(),
      context.getClass(),
    ]);
    // The `origin` parameter is the user's position.
    return isPublic && isReadRequest(request) && request.query.origin === undefined;
  }
}
