import { io, type Socket } from 'socket.io-client';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  BENCH_SOCKET_PATH,
  type BenchAction,
  type BenchClientEvents,
  type BenchServerEvents,
  type BenchSnapshot,
} from '../bench/protocol';

export type SendAction = (action: BenchAction) => void;

export interface BenchClient {
  store: StoreApi<BenchSnapshot & { problem: string | null }>;
  sendAction: SendAction;
}

/** Resolves once the first snapshot has arrived. */
export async function connectToBench(): Promise<BenchClient> {
  const socket: Socket<BenchServerEvents, BenchClientEvents> = io({
    path: BENCH_SOCKET_PATH,
    transports: ['websocket'],
  });
  const first = await new Promise<BenchSnapshot>(resolve => socket.once('snapshot', resolve));
  const store: BenchClient['store'] = createStore(() => ({
    ...first,
    problem: null as string | null,
  }));
  socket.on('snapshot', snapshot => store.setState({ ...snapshot, problem: null }));
  socket.on('actionFailed', problem => store.setState({ problem }));
  socket.on('disconnect', () =>
    store.setState({ problem: '"npm run dev" has stopped. Start it again to carry on.' }),
  );
  return { store, sendAction: action => void socket.emit('action', action) };
}
