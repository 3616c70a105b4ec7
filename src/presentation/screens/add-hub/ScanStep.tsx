import type { ReactElement } from 'react';
import type { DiscoveredHub } from '../../../domain/device/hub-provisioner';
import { getSignalStrength, type SignalStrength } from '../../../domain/setup/pairing-state';
import { Card } from '../../components/Card';
import { FlowScreen, type FlowHeader } from '../../components/FlowScreen';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import { PromptCard } from '../../components/PromptCard';
import { Section } from '../../components/Section';
import { StepHeading } from '../../components/StepHeading';

const DISTANCE_LABELS: Record<SignalStrength, string> = {
  strong: 'Very close',
  fair: 'Nearby',
  weak: 'Further away',
};

interface ScanStepProps {
  header: FlowHeader;
  hubs: DiscoveredHub[];
  isScanning: boolean;
  onSelect: (hub: DiscoveredHub) => void;
  onRescan: () => void;
}

/** Hubs usually advertise the same name, so their distance is what tells them apart. */
function describeDistance(hub: DiscoveredHub, hubs: DiscoveredHub[]): string {
  const isClosest = hubs.length > 1 && hubs.every(other => other === hub || other.rssi < hub.rssi);
  return isClosest ? 'Closest to you' : DISTANCE_LABELS[getSignalStrength(hub.rssi)];
}

export function ScanStep({
  header,
  hubs,
  isScanning,
  onSelect,
  onRescan,
}: ScanStepProps): ReactElement {
  if (hubs.length === 0) {
    return (
      <FlowScreen {...header}>
        <PromptCard
          pulsing
          icon="bluetooth-searching"
          title="Looking for your hub"
          message="Keep your phone close to it."
        />
      </FlowScreen>
    );
  }
  return (
    <FlowScreen {...header}>
      <StepHeading
        title="Choose your hub"
        message="If there are several, hold your phone next to yours and choose the closest."
      />
      <Section
        title="In pairing mode"
        action={isScanning ? undefined : { label: 'Scan again', onPress: onRescan }}
      >
        {hubs.map(hub => (
          <Card key={hub.deviceId} flush>
            <ListRow
              icon="router"
              title={hub.name}
              detail={describeDistance(hub, hubs)}
              onPress={() => onSelect(hub)}
            />
          </Card>
        ))}
        {isScanning && <InlineNotice busy message="Looking for more…" />}
      </Section>
    </FlowScreen>
  );
}
