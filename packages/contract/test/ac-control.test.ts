import { expect, test } from 'vitest';
import { convertToFahrenheit } from '../src';
import { createAirConditioner } from './appliance-fixtures';

test('a new air conditioner starts in cool', () => {
  expect(createAirConditioner().settings).toMatchObject({
    mode: 'cool',
    setTempC: 24,
    fanSpeed: 0,
  });
});

test.each([
  { minC: 16, requested: 31, expected: 30 },
  { minC: 10, requested: 12, expected: 16 },
  { minC: 18, requested: 16, expected: 18 },
])(
  '$requested °C is clamped to $expected on a model that cools from $minC',
  ({ minC, requested, expected }) => {
    const plan = createAirConditioner({ minC }).applySettings({ setTempC: requested });
    expect(plan).toMatchObject({
      settings: { setTempC: expected },
      transmissions: [{ state: { setTempC: expected } }],
    });
  },
);

test('a temperature set while off is sent with the next power-on', () => {
  const unit = createAirConditioner({ power: false });
  expect(unit.applySettings({ setTempC: 22 }).transmissions).toEqual([]);
  expect(unit.applySettings({ power: true }).transmissions).toMatchObject([
    { state: { power: true, setTempC: 22 } },
  ]);
});

test('one action carries power, mode, temperature and fan speed in one frame', () => {
  const params = { power: true, mode: 'heat', setTempC: 21, fanSpeed: 2 };
  expect(createAirConditioner({ power: false }).applySettings(params).transmissions).toMatchObject([
    { state: params },
  ]);
});

test('each mode keeps its temperature', () => {
  const unit = createAirConditioner();
  unit.applySettings({ setTempC: 26 });
  unit.applySettings({ mode: 'heat', setTempC: 20 });
  expect(unit.applySettings({ mode: 'cool' }).settings.setTempC).toBe(26);
});

test('a mode without a set temperature shows none', () => {
  expect(
    createAirConditioner().applySettings({ mode: 'fan', setTempC: 20 }).settings.setTempC,
  ).toBeNull();
});

test('a discrete off frame is sent even when the unit is believed off', () => {
  expect(
    createAirConditioner({ power: false }).applySettings({ power: false }).transmissions,
  ).toHaveLength(1);
});

test('a power toggle is not sent when the believed state already matches', () => {
  const unit = createAirConditioner({ power: false, hasPowerToggle: true });
  expect(unit.applySettings({ power: false })).toMatchObject({
    transmissions: [],
    note: 'Already off',
  });
});

test.each([{ mode: 'dry' }, { fanSpeed: 4 }, { swing: true }, { level: 1 }])(
  'the unsupported setting %o is refused',
  params => {
    expect(createAirConditioner().applySettings(params)).toBeNull();
  },
);

test('24 and 25 °C show as 75 and 77 °F', () => {
  expect([24, 25].map(convertToFahrenheit)).toEqual([75, 77]);
});
