import type { StreamingService } from '@/src/tape/types';

export type FaultType =
  /** Rejects the access and user tokens issued so far. A refresh succeeds. */
  | 'expiredAccessToken'
  /** Rejects every token issued so far, and the refresh. Connecting again succeeds. */
  | 'revokedAuthorization'
  /** 401 whatever the token. On Apple Music, that means a rejected developer token. */
  | 'unauthorized'
  | 'forbidden'
  | 'forbiddenPlainText'
  /** Spotify only. */
  | 'accountNotAllowlisted'
  | 'rateLimited'
  | 'serverError'
  /** 200 with an HTML body, as from a captive portal. */
  | 'invalidBody'
  /** The request is never processed or answered. */
  | 'timeout'
  /** The request is processed, and its response never arrives. */
  | 'lostResponse'
  /** The request is processed, and its response is replaced by a 502. */
  | 'serverErrorAfterWrite'
  /** The headers arrive and the body never does. */
  | 'stalledBody'
  /** Search results and playlist lists start with a null. */
  | 'nullItems'
  /** Apple Music only: a created playlist appears in reads 3 s later. */
  | 'delayedWrite'
  /** Apple Music only. */
  | 'noSubscription'
  /** Apple Music only. */
  | 'permissionDenied'
  /** Spotify only: the user closes the sign-in page. */
  | 'signInCancelled'
  | 'signInFailed'
  /** Spotify only: a refresh keeps the refresh token and omits it from the response. */
  | 'noTokenRotation';

export type FaultOptions = {
  /** Default: both services. */
  service?: StreamingService;
  /** How many times the fault occurs. Default: until it is disabled. */
  count?: number;
  /** Tested against a route such as "POST /api/token". Default: every "/v1/" route. */
  route?: RegExp;
  /** The `Retry-After` header of `rateLimited`. Default: no header. */
  retryAfterSeconds?: number;
};

export type FaultControls = {
  /** Replaces the options of `type` if it is already enabled. */
  enableFault(type: FaultType, options?: FaultOptions): void;
  disableFault(type: FaultType): void;
  isFaultEnabled(type: FaultType): boolean;
};

/** An authorizer call has no `route`. */
type FaultTarget = { service: StreamingService; route?: string };

export type Faults = {
  controls: FaultControls;
  /** Counts one occurrence and returns the options, when `type` applies to `target` and `token`. */
  triggerFault(type: FaultType, target: FaultTarget, token?: string): FaultOptions | undefined;
  /** Exempts a newly issued token from the faults that are enabled now. */
  exemptToken(token: string): void;
};

type EnabledFault = FaultOptions & { count: number; route: RegExp; exemptTokens: Set<string> };

function matchesTarget(fault: EnabledFault, { service, route }: FaultTarget): boolean {
  return (fault.service ?? service) === service && (!route || fault.route.test(route));
}

export function createFaults(): Faults {
  const enabledFaults = new Map<FaultType, EnabledFault>();

  return {
    controls: {
      enableFault(type, { count = Infinity, route = /\/v1\//, ...options } = {}) {
        enabledFaults.set(type, { ...options, count, route, exemptTokens: new Set() });
      },
      disableFault(type) {
        enabledFaults.delete(type);
      },
      isFaultEnabled: (type) => enabledFaults.has(type),
    },
    triggerFault(type, target, token = '') {
      const fault = enabledFaults.get(type);
      if (!fault || !matchesTarget(fault, target) || fault.exemptTokens.has(token)) {
        return undefined;
      }
      fault.count -= 1;
      if (fault.count <= 0) {
        enabledFaults.delete(type);
      }
      return fault;
    },
    exemptToken: (token) => enabledFaults.forEach((fault) => fault.exemptTokens.add(token)),
  };
}

/** Prepends a null to `items` when the `nullItems` fault applies to `target`. */
export function injectNullItem<Item>(
  faults: Faults,
  target: FaultTarget,
  items: readonly Item[]
): readonly (Item | null)[] {
  return faults.triggerFault('nullItems', target) ? [null, ...items] : items;
}
