import { rateLimiter } from 'hono-rate-limiter';
import { MINUTE_MS } from '../../clock.ts';
import type { Settings } from '../../settings.ts';
import type { AppContext, AppEnvironment } from '../context.ts';

/** Each proxy appends its peer to X-Forwarded-For. Entries before those are the client's own claim. */
function getClientAddress(context: AppContext, trustedProxyCount: number): string {
  const peerAddress = context.env.incoming.socket.remoteAddress ?? '';
  const forwarded = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  return [...forwarded, peerAddress].at(-1 - trustedProxyCount)?.trim() ?? peerAddress;
}

export function limitRequestRate({ rateLimitPerMinute, trustedProxyCount }: Settings) {
  return rateLimiter<AppEnvironment>({
    windowMs: MINUTE_MS,
    limit: rateLimitPerMinute,
    skip: context => context.req.path === '/health',
    keyGenerator: context =>
      context.get('session')?.userId ?? getClientAddress(context, trustedProxyCount),
    message: { code: 'rate_limited', message: 'Too many requests. Try again in a minute.' },
  });
}
