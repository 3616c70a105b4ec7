import type { Share } from '@hearthbeam/contract';

export interface SharingTables {
  shares: {
    id: string;
    ownerId: string;
    memberEmail: string;
    memberId: string | null;
    /** A pending share past `expiresAt` is reported as expired. */
    status: Exclude<Share['status'], 'expired'>;
    createdAt: Date;
    expiresAt: Date;
  };
  shareAppliances: { shareId: string; applianceId: string };
  /** The union of each member's accepted shares, which may overlap. The owner has no row. */
  applianceMembers: { applianceId: string; userId: string };
}
