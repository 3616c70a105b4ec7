import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { waitUntil } from '../support/wait-until';

/** The socket.io packet that authenticates a connection. */
export function createConnectPacket(token: unknown) {
  return `40${JSON.stringify({ token })}`;
}

/** A WebSocket to the live endpoint without socket.io's client, open until the test ends. */
export async function openRawSocket(apiUrl: string) {
  const socket = new WebSocket(`${apiUrl}/socket.io/?EIO=4&transport=websocket`);
  onTestFinished(() => socket.terminate());
  const packets: string[] = [];
  socket.on('message', data => packets.push(String(data)));
  await waitUntil('the open packet', () => packets.shift());
  return {
    socket,
    packets,
    waitForClose: () =>
      waitUntil('the server to close the socket', () => socket.readyState === WebSocket.CLOSED),
  };
}

export async function connectRawSocket(apiUrl: string, token: string) {
  const connection = await openRawSocket(apiUrl);
  connection.socket.send(createConnectPacket(token));
  await waitUntil('the connect reply', () => connection.packets.shift()?.startsWith('40'));
  return connection;
}
