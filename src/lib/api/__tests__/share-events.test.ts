import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { createSocketShareEvents } from '../share-events';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

function subscribeWithFakeSocket(baseUrl = 'https://foxleaf.example.com') {
  const socket = Object.assign(new EventEmitter(), {
    active: false,
    connect: jest.fn(),
    disconnect: jest.fn(),
  });
  (io as jest.Mock).mockReturnValue(socket);
  const listener = jest.fn();
  const unsubscribe = createSocketShareEvents(baseUrl).subscribe('ABCD2345', listener);
  return { socket, listener, unsubscribe };
}

it('connects below the path of baseUrl', () => {
  subscribeWithFakeSocket('https://example.com/foxleaf/');

  expect(io).toHaveBeenLastCalledWith(
    'https://example.com',
    expect.objectContaining({ path: '/foxleaf/socket.io' }),
  );
});

it.each(['rate_limited', 'service_unavailable', 'websocket error'])(
  'does not report the error %j as a revocation',
  (message) => {
    const { socket, listener } = subscribeWithFakeSocket();

    socket.emit('connect_error', new Error(message));

    expect(listener).not.toHaveBeenCalled();
  },
);

it('reconnects after the server rejects the connection', () => {
  const { socket } = subscribeWithFakeSocket();

  socket.emit('connect_error', new Error('service_unavailable'));
  jest.runAllTimers();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

it('cancels a pending reconnection on unsubscribe', () => {
  const { socket, unsubscribe } = subscribeWithFakeSocket();
  socket.emit('connect_error', new Error('service_unavailable'));

  unsubscribe();
  jest.runAllTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});
