import {
  DAY_MS,
  DURATIONS_MS,
  type RouteResponse,
  type routes,
  type Share,
} from '@hearthbeam/contract';
import moment from 'moment';
import { formatCount, formatList } from '../format-text';

export const MAX_LISTED_NAME_COUNT = 3;

export const INVITATION_LIFETIME_DAYS = DURATIONS_MS.invitationLifetime / DAY_MS;

export type ShareLists = RouteResponse<typeof routes.listShares>;
export type Invitation = Pick<Share, 'applianceIds' | 'memberEmail'>;

/** Everything that one owner shares with one member. */
export interface Membership extends Pick<Share, 'ownerName' | 'ownerEmail' | 'memberEmail'> {
  key: string;
  shareIds: string[];
  applianceNamesById: Map<string, string>;
}

/** Merges accepted shares per person: they can overlap, so ending only one may remove no access. */
export function listMemberships(shares: readonly Share[]): Membership[] {
  const memberships = new Map<string, Membership>();
  for (const share of filterByStatus(shares, 'accepted')) {
    const { ownerName, ownerEmail, memberEmail } = share;
    const key = `${ownerEmail} ${memberEmail}`;
    const membership: Membership = memberships.get(key) ?? {
      key,
      ownerName,
      ownerEmail,
      memberEmail,
      shareIds: [],
      applianceNamesById: new Map(),
    };
    membership.shareIds.push(share.id);
    share.applianceIds.forEach((id, index) =>
      membership.applianceNamesById.set(id, share.applianceNames[index] ?? ''),
    );
    memberships.set(key, membership);
  }
  return [...memberships.values()];
}

export function filterByStatus(shares: readonly Share[], ...statuses: Share['status'][]): Share[] {
  return shares.filter(share => statuses.includes(share.status));
}

export function formatApplianceNames(names: Iterable<string>): string {
  return formatList([...names], MAX_LISTED_NAME_COUNT);
}

/** "Expires in 7 days". A phone's clock can be ahead of the server's, so it is never in the past. */
export function formatExpiry(expiresAt: string, nowMs: number): string {
  return `Expires in ${moment.duration(Math.max(0, Date.parse(expiresAt) - nowMs)).humanize()}`;
}

/** "2 members · 1 invited · 1 home shared with you". */
export function describeSharing({ sent, received }: ShareLists): string {
  const memberCount = listMemberships(sent).length;
  const inviteeCount = new Set(filterByStatus(sent, 'pending').map(share => share.memberEmail))
    .size;
  const homeCount = listMemberships(received).length;
  const parts = [
    memberCount > 0 && formatCount(memberCount, 'member'),
    inviteeCount > 0 && `${inviteeCount} invited`,
    homeCount > 0 && `${formatCount(homeCount, 'home')} shared with you`,
  ];
  return parts.filter(Boolean).join(' · ') || 'Invite your family';
}
