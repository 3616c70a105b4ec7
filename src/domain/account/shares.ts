import {
  DAY_MS,
  DURATIONS_MS,
  type Appliance,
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

export type SharedAppliance = Pick<Appliance, 'id' | 'name'>;

/** Everything that one owner shares with one member. */
export interface Membership extends Pick<Share, 'ownerName' | 'ownerEmail' | 'memberEmail'> {
  key: string;
  shareIds: string[];
  appliances: SharedAppliance[];
}

/** Lists each appliance once, even if several of `shares` contain it. */
export function listSharedAppliances(shares: readonly Share[]): SharedAppliance[] {
  const entries = shares.flatMap(({ applianceIds, applianceNames }) =>
    applianceIds.map((id, index) => [id, { id, name: applianceNames[index] ?? '' }] as const),
  );
  return [...new Map(entries).values()];
}

/** Merges accepted shares per person: they can overlap, so ending only one may remove no access. */
export function listMemberships(shares: readonly Share[]): Membership[] {
  const sharesByKey = new Map<string, [Share, ...Share[]]>();
  for (const share of filterByStatus(shares, 'accepted')) {
    const key = `${share.ownerEmail} ${share.memberEmail}`;
    const group = sharesByKey.get(key);
    if (group) group.push(share);
    else sharesByKey.set(key, [share]);
  }
  return [...sharesByKey].map(([key, group]) => {
    const [{ ownerName, ownerEmail, memberEmail }] = group;
    const shareIds = group.map(share => share.id);
    const appliances = listSharedAppliances(group);
    return { key, ownerName, ownerEmail, memberEmail, shareIds, appliances };
  });
}

export function filterByStatus(shares: readonly Share[], ...statuses: Share['status'][]): Share[] {
  return shares.filter(share => statuses.includes(share.status));
}

export function formatApplianceNames(appliances: readonly SharedAppliance[]): string {
  const names = appliances.map(appliance => appliance.name);
  return formatList(names, MAX_LISTED_NAME_COUNT);
}

/** "Expires in 7 days". A phone's clock can be ahead of the server's, so it is never in the past. */
export function formatExpiry(expiresAt: string, nowMs: number): string {
  return `Expires in ${moment.duration(Math.max(0, Date.parse(expiresAt) - nowMs)).humanize()}`;
}

/** "2 members · 1 invited · 1 home joined". */
export function describeSharing({ sent, received }: ShareLists): string {
  const memberCount = listMemberships(sent).length;
  const inviteeCount = new Set(filterByStatus(sent, 'pending').map(share => share.memberEmail))
    .size;
  const homeCount = listMemberships(received).length;
  const parts = [
    memberCount > 0 && formatCount(memberCount, 'member'),
    inviteeCount > 0 && `${inviteeCount} invited`,
    homeCount > 0 && `${formatCount(homeCount, 'home')} joined`,
  ];
  return parts.filter(Boolean).join(' · ') || 'Invite your family';
}
