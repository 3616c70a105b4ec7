import type { AcCapabilities, SetParams } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { getFanSpeedLabel, MODE_LABELS } from '../../../domain/labels';
import { getEffectiveFanSpeed, listFanSpeeds, listModes } from '../../../domain/shared-actions';
import { MODE_ICONS } from '../../components/appliance-icons';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/Switch';
import { Tile } from '../../components/Tile';
import { TileGrid } from '../../components/TileGrid';
import { sendAction, type ControlProps } from '../../store/commands.store';

export function AcSettings({
  appliance,
  control: { settings, isDisabled },
  ac,
}: ControlProps & { ac: AcCapabilities }): ReactElement {
  const modes = listModes(ac);
  const fanSpeeds = listFanSpeeds(ac, settings.mode);
  const sendSettings = (params: SetParams): void =>
    sendAction(appliance, { action: 'set', params });
  return (
    <>
      <Section title="Mode">
        <TileGrid role="radiogroup" aria-label="Mode" columns={modes.length}>
          {modes.map(mode => (
            <Tile
              key={mode}
              {...MODE_ICONS[mode]}
              label={MODE_LABELS[mode]}
              selected={mode === settings.mode}
              disabled={isDisabled}
              onPress={() => sendSettings({ mode })}
            />
          ))}
        </TileGrid>
      </Section>
      {fanSpeeds.length > 1 && (
        <Section title="Fan speed">
          <ChoiceChips
            label="Fan speed"
            stretch
            options={fanSpeeds.map(speed => ({
              value: speed,
              label: getFanSpeedLabel(speed, ac.fanSpeeds),
            }))}
            selected={getEffectiveFanSpeed(ac, settings.mode, settings.fanSpeed)}
            disabled={isDisabled}
            onSelect={fanSpeed => sendSettings({ fanSpeed })}
          />
        </Section>
      )}
      {ac.hasSwing && (
        <Card flush>
          <SwitchRow
            dense={false}
            icon="swap-vert"
            title="Swing"
            value={settings.swing ?? false}
            disabled={isDisabled}
            onChange={swing => sendSettings({ swing })}
          />
        </Card>
      )}
    </>
  );
}
