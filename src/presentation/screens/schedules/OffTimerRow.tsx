import type { Appliance } from '@hearthbeam/contract';

export const OffTimerRow: (props: { appliance: Appliance }) => null = () => null;
