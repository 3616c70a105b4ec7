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

export function describeCapabilities(layout: AcLayout, template: Uint8Array): AcCapabilities {
  const scale = selectScale(layout, template);
  const modes = AC_MODES.filter(mode => layout.mode.codes[mode] !== undefined);
  const manualSpeeds = layout.fan.speeds.map((_, index) => index + 1);
  return {
    modes: Object.fromEntries(modes.map(mode => [mode, getModeRange(layout, scale, mode)])),
    fanSpeeds: layout.fan.auto === undefined ? manualSpeeds : [0, ...manualSpeeds],
    hasSwing: layout.swing !== undefined,
    hasPowerToggle: layout.power.kind === 'toggle',
  };
}
