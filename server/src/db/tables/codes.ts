import type { ApplianceType } from '@hearthbeam/contract';
import type { GeneratedAlways } from 'kysely';

export interface CodeTables {
  importedCodeSets: {
    sequenceNumber: GeneratedAlways<string>;
    type: ApplianceType;
    brand: string;
    normalizedBrand: string;
    codeSetId: string;
  };
  captures: {
    id: string;
    hubId: string;
    type: ApplianceType;
    /** Orders the matches; empty when the user named no brand. */
    brand: string;
    irCode: string | null;
    /** When listening ends. A press, a cancellation or a newer capture brings it forward. */
    expiresAt: Date;
  };
  trialCounters: {
    hubId: string;
    /** The number of trial frames, from which their toggle bits are derived. */
    pressCount: number;
  };
}
