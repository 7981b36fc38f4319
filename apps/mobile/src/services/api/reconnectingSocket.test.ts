import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { openReconnectingSocket } from './reconnectingSocket';

test('closes a connection whose handshake finishes after close', () => {
  const socket = openReconnectingSocket('ws://api.test/live', {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
  });
  const connection = FakeWebSocket.getLatest();
  socket.close();

  connection.open();

  expect(connection.readyState).toBe(FakeWebSocket.CLOSED);
});
