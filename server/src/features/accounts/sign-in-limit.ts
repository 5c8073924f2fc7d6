import type { Context } from '../../context';
import { createLimiter, type Rate } from '../limits/limiter';
import { networkOf } from '../limits/network';

type Origin = { email: string; ip: string };

// Narrowest first: a try that its own share refuses never reaches what others depend on.
const SCOPES = ['emailFromNetwork', 'network', 'email', 'overall'] as const;
type Scope = (typeof SCOPES)[number];

function keysOf({ email, ip }: Origin): Record<Scope, string> {
  const network = networkOf(ip);
  return { emailFromNetwork: `${email} ${network}`, network, email, overall: '' };
}

/** Counts a try in four scopes at once, or in none. */
export function createSignInLimit(context: Context, name: string, rates: Record<Scope, Rate>) {
  const layers = SCOPES.map((scope) => ({
    scope,
    limiter: createLimiter(context, `${name}-${scope}`, rates[scope]),
  }));

  async function refund(origin: Origin, scopes: readonly Scope[] = SCOPES) {
    const keys = keysOf(origin);
    const chosen = layers.filter(({ scope }) => scopes.includes(scope));
    await Promise.all(chosen.map(({ scope, limiter }) => limiter.refund(keys[scope])));
  }

  async function take(origin: Origin) {
    const keys = keysOf(origin);
    const taken: Scope[] = [];
    try {
      for (const { scope, limiter } of layers) {
        await limiter.take(keys[scope]);
        taken.push(scope);
      }
    } catch (error) {
      await refund(origin, taken);
      throw error;
    }
  }

  return { take, refund };
}
