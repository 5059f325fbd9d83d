import * as v from 'valibot';
import { HEALTH_KINDS, type HealthKind } from './readings';

/** One phone's link to its health store. A phone that was never linked has none. */
export const HEALTH_LINK_SCHEMA = v.object({
  /** `revoked` was ended in the health store, and `unlinked` in this app. */
  state: v.picklist(['linked', 'revoked', 'unlinked']),
  kinds: v.array(v.picklist(HEALTH_KINDS)),
  /** The day of the last read in which nothing failed. */
  lastRead: v.nullable(v.string()),
  /** By date: when that day started, and the values that the store last gave for it. */
  seen: v.optional(
    v.record(
      v.string(),
      v.object({ start: v.number(), values: v.record(v.string(), v.nullable(v.number())) }),
    ),
    {},
  ),
  /** Whether any part of the latest read failed. */
  failed: v.boolean(),
  /** Whether the account's `healthLinked` has been told of this state. */
  announced: v.boolean(),
});
export type HealthLink = v.InferOutput<typeof HEALTH_LINK_SCHEMA>;
export type LastSeen = HealthLink['seen'];

export function newLink(state: HealthLink['state'], kinds: HealthKind[] = []): HealthLink {
  return { state, kinds, lastRead: null, seen: {}, failed: false, announced: false };
}

/** The link after the store has said what may be read. Access to any one kind of data counts as linked. */
export function checkedLink(link: HealthLink, allowed: HealthKind[]): HealthLink {
  if (link.state === 'unlinked') return link;
  if (allowed.length === 0) return link.state === 'revoked' ? link : newLink('revoked');
  // A fresh link makes the next read go back in full, which a newly allowed kind needs.
  if (allowed.some((kind) => !link.kinds.includes(kind)))
    return { ...newLink('linked', allowed), seen: link.seen };
  return { ...link, kinds: allowed };
}

/**
 * What the account's `healthLinked` should be. A phone clears it only once, when its own link ends, so an unlinked
 * phone never switches it off for a linked one.
 */
export function accountHealthLinked(link: HealthLink | null, current: boolean): boolean {
  if (link?.state === 'linked') return true;
  return link && !link.announced ? false : current;
}
