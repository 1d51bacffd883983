import type { PushChannel } from '../../mobile/src/services/types';

export const loggingPushChannel: PushChannel = {
  register() {
    console.debug('PushChannel.register was called');
    return Promise.resolve();
  },
  onMessage: () => () => {},
};
