import type { PushChannel } from '../services/types';
import { showToast } from '../ui';
import type { Unsubscribe } from './watchFields';

export function watchPush(push: PushChannel): Unsubscribe {
  void push.register();
  return push.onMessage(({ title }) => showToast({ kind: 'info', message: title }));
}
