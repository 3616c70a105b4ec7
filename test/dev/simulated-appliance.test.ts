import { APPLIANCE_TYPES } from '@hearthbeam/contract';
import { listBrands } from '@hearthbeam/infrared';
import { expect, test } from 'vitest';
import { createApplianceRecord } from '../../dev/bench/appliance-models';
import { SimulatedAppliance } from '../../dev/bench/simulated-appliance';
import { listRemoteKeys } from '../../dev/web/bench/remote-keys';

const RECORDS = [
  ...APPLIANCE_TYPES.map(type => createApplianceRecord({ type })),
  createApplianceRecord({ type: 'ac', name: 'Bedroom AC', brand: 'Daikin' }),
];

test.each(RECORDS)('only the $name understands the keys of its remote', record => {
  const room = RECORDS.map(each => new SimulatedAppliance(each));
  const source = new SimulatedAppliance({ ...record, state: { power: true } });
  const keys = listRemoteKeys(source.createSnapshot());

  const receivers = keys.map(({ press }) => {
    const timings = source.renderRemotePress(press);
    return room.filter(appliance => appliance.receiveFrame(timings)).map(({ name }) => name);
  });

  expect(keys.length).toBeGreaterThan(1);
  expect(receivers).toEqual(keys.map(() => [record.name]));
});

test.each(RECORDS.filter(({ brand }) => brand))('the app offers $brand as a brand', record => {
  expect(listBrands(record.type)).toContain(record.brand);
});
