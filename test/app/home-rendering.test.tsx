import { act, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import * as descriptions from '../../src/domain/describe';
import { listHomes } from '../../src/infrastructure/services/homes.service';
import { HomeStack } from '../../src/presentation/navigation/stacks/HomeStack';
import { ThemeProvider } from '../../src/presentation/providers/ThemeProvider';
import { liveEvents, signOutEvents } from '../../src/presentation/store/app-events';
import { useHomesStore } from '../../src/presentation/store/homes.store';
import { buildAppliance, buildHome } from '../support/build-home';

jest.mock('../../src/infrastructure/services/homes.service');
// Home's other resources stay loading.
jest.mock('../../src/data/api-client', () => ({ callApi: () => new Promise(() => undefined) }));
jest.useFakeTimers();

/** A card calls `describeState` once per render. */
const describeState = jest.spyOn(descriptions, 'describeState');
const getRenderedCardIds = () => describeState.mock.calls.map(([appliance]) => appliance.id);

beforeEach(async () => {
  signOutEvents.emit();
  jest
    .mocked(listHomes)
    .mockImplementation(async () => [
      buildHome(
        Array.from({ length: 1000 }, (_, index) => buildAppliance('tv', { id: `tv${index}` })),
      ),
    ]);
  render(
    <GestureHandlerRootView>
      <ThemeProvider>
        <HomeStack />
      </ThemeProvider>
    </GestureHandlerRootView>,
  );
  await screen.findByText('tv3');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  describeState.mockClear();
});

test('of 1,000 appliances, only those near the viewport are mounted', () => {
  expect(screen.getAllByTestId('appliance-card').length).toBeLessThan(30);
});

test('one state change re-renders one card', () => {
  const { state } = buildAppliance('tv', { id: 'tv3', state: { power: true, version: 2 } });

  act(() => liveEvents.emit([{ type: 'state', state }]));

  expect(screen.getByText('1 of 1000')).toBeOnTheScreen();
  expect(getRenderedCardIds()).toEqual(['tv3']);
});

test('a reload without changes re-renders no card', async () => {
  await act(() => useHomesStore.getState().refresh());

  expect(getRenderedCardIds()).toEqual([]);
});
