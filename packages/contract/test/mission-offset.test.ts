import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAirConditioner } from './appliance-fixtures';

function createAdjustedUnit(params = { setTempC: 24 }) {
  const unit = createAirConditioner();
  unit.applySettings(params);
  unit.applyMissionOffset(2);
  return unit;
}

test.each([
  { mode: 'cool', setTempC: 24, expected: 26 },
  { mode: 'cool', setTempC: 29, expected: 30 },
  { mode: 'heat', setTempC: 22, expected: 20 },
  { mode: 'heat', setTempC: 17, expected: 16 },
])('an offset of 2 moves $mode $setTempC to $expected and back', ({ mode, setTempC, expected }) => {
  const unit = createAdjustedUnit({ mode, setTempC });
  expect(unit.settings.setTempC).toBe(expected);
  expect(unit.applyMissionOffset(null).settings.setTempC).toBe(setTempC);
});

test('a unit that is off is skipped', () => {
  expect(createAirConditioner({ power: false }).applyMissionOffset(2)).toMatchObject({
    transmissions: [],
    settings: { mission: null, setTempC: 24 },
  });
});

test('a unit switched off during the event is restored without a frame', () => {
  const unit = createAdjustedUnit();
  unit.applySettings({ power: false });
  expect(unit.applyMissionOffset(null)).toMatchObject({
    transmissions: [],
    settings: { power: false, setTempC: 24 },
  });
});

test.each(['user', 'scene', 'remote'])('a temperature from origin %s ends the offset', origin => {
  expect(createAdjustedUnit().applySettings({ setTempC: 23 }, origin).settings).toMatchObject({
    mission: null,
    setTempC: 23,
  });
});

test.each([{ fanSpeed: 1 }, { setTempC: 31 }])(
  '%o at an adjusted 30 °C is not an override',
  params => {
    const unit = createAdjustedUnit({ setTempC: 29 });
    unit.applySettings(params);
    expect(unit.applyMissionOffset(null).settings.setTempC).toBe(29);
  },
);

test("a change of mode leaves the stored temperature in the old mode's memory", () => {
  const unit = createAdjustedUnit();
  unit.applySettings({ mode: 'heat' });
  expect(unit.applySettings({ mode: 'cool' }).settings).toMatchObject({
    mission: null,
    setTempC: 24,
  });
});

test("a schedule's temperature becomes the stored one", () => {
  const unit = createAdjustedUnit();
  expect(unit.applySettings({ setTempC: 25 }, 'schedule').settings.setTempC).toBe(27);
  expect(unit.applyMissionOffset(null).settings.setTempC).toBe(25);
});

test('repeated adjustments never stack', () => {
  const offsets = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1 });
  fc.assert(
    fc.property(fc.integer({ min: 16, max: 30 }), offsets, (setTempC, offsetsC) => {
      const unit = createAdjustedUnit({ setTempC });
      for (const offsetC of offsetsC) unit.applyMissionOffset(offsetC);
      expect(unit.settings.setTempC).toBe(Math.min(30, setTempC + offsetsC.at(-1)));
    }),
  );
});
