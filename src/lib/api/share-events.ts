import { io } from 'socket.io-client';

const REFUSAL_RETRY_DELAY_MS = 30_000;

/**
 * `connected` fires on every connection and reconnection. The server does not replay missed events,
 * so a subscriber refetches the snapshot on `connected` as well as on `updated`.
 */
export type ShareEvent = 'connected' | 'updated' | 'revoked';

export type ShareEventListener = (event: ShareEvent) => void;

export interface ShareEvents {
  /** Returns the function that unsubscribes. */
  subscribe: (code: string, listener: ShareEventListener) => () => void;
}

export function createSocketShareEvents(baseUrl: string): ShareEvents {
  const socketUrl = new URL(`${baseUrl.replace(/\/$/, '')}/socket.io`);
  return { subscribe: (code, listener) => openShareSocket(socketUrl, code, listener) };
}

function openShareSocket(socketUrl: URL, code: string, listener: ShareEventListener): () => void {
  const socket = io(socketUrl.origin, {
    path: socketUrl.pathname,
    transports: ['websocket'],
    auth: { code },
    forceNew: true,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function closeSocket(): void {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  function handleRevocation(): void {
    closeSocket();
    listener('revoked');
  }

  socket.on('connect', () => listener('connected'));
  socket.on('share_updated', () => listener('updated'));
  socket.on('share_revoked', handleRevocation);
  socket.on('connect_error', (error) => {
    if (error.message === 'share_not_found') {
      handleRevocation();
    } else if (!socket.active) {
      // Socket.IO reconnects after a network failure, but not after a refusal such as rate_limited.
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }
  });

  return closeSocket;
}
