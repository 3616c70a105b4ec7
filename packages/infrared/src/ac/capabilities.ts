import { AC_MODES } from '@hearthbeam/contract';
import type { AcCapabilities, AcMode, TemperatureRange } from '@hearthbeam/contract';
import { matchesAssignments, overwritesField } from './fields';
import type { AcLayout } from './format';
import { getCelsiusRange } from './temperature';
import type { TemperatureScale } from './temperature';

export function selectScale(layout: AcLayout, message: Uint8Array): TemperatureScale {
  return (
    layout.otherScales?.find(scale => matchesAssignments(message, scale.when)) ?? layout.temperature
  );
}

/** Returns null when `mode` has no set temperature. */
export function getModeRange(
  layout: AcLayout,
  scale: TemperatureScale,
  mode: AcMode,
): TemperatureRange | null {
  const rule = layout.modeRules?.[mode];
  if (rule?.range === null || overwritesField(scale.field, rule?.fixed)) return null;
  const { minC, maxC } = getCelsiusRange(scale);
  const [modeMinC, modeMaxC] = rule?.range ?? [minC, maxC];
  return { minC: Math.max(minC, modeMinC), maxC: Math.min(maxC, modeMaxC) };
}

/** Indexed by fan speed. A speed that frames in `mode` cannot carry has no code. */
export function listFanCodes({ fan, modeRules }: AcLayout, mode: AcMode): (number | undefined)[] {
  const rule = modeRules?.[mode];
  if (overwritesField(fan.field, rule?.fixed)) return [];
  const { auto, speeds } = rule?.fanCodes ?? fan;
  // A mode without an automatic speed declares the slowest speed's code for it.
  return [auto === speeds[0] ? undefined : auto, ...speeds];
}

function listFanSpeeds(layout: AcLayout, mode: AcMode): number[] {
  return listFanCodes(layout, mode).flatMap((code, fanSpeed) =>
    code === undefined ? [] : fanSpeed,
  );
}

export function describeCapabilities(layout: AcLayout, template: Uint8Array): AcCapabilities {
  const scale = selectScale(layout, template);
  const modes = AC_MODES.filter(mode => layout.mode.codes[mode] !== undefined);
  const fanSpeeds = listFanSpeeds(layout, 'cool');
  return {
    modes: Object.fromEntries(modes.map(mode => [mode, getModeRange(layout, scale, mode)])),
    fanSpeeds,
    modeFanSpeeds: Object.fromEntries(
      modes
        .map(mode => [mode, listFanSpeeds(layout, mode)] as const)
        .filter(([, speeds]) => speeds.length < fanSpeeds.length),
    ),
    hasSwing: layout.swing !== undefined,
    hasPowerToggle: layout.power.kind === 'toggle',
  };
}
