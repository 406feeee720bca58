import Socket from 'partysocket/ws';

class MessageEvent extends Event {
  readonly data: unknown;

  constructor(type: string, { data }: { data: unknown }) {
    super(type);
    this.data = data;
  }
}

// partysocket copies each message into a `MessageEvent`, which neither React Native nor Expo makes global.
if (!('MessageEvent' in globalThis)) Object.assign(globalThis, { MessageEvent });

export const ReconnectingSocket = Socket;
