import { createBufferedEmitter } from '@test/fakes/createBufferedEmitter';

import type { PushService } from '@/services/PushService';

export interface FakePushService extends PushService {
  /** Delivers a test message, if the app has registered. */
  emitMessage(): void;
}

export function createFakePushService(): FakePushService {
  const messages = createBufferedEmitter<void>();
  let isRegistered = false;

  return {
    onMessage: messages.addListener,
    async register() {
      isRegistered = true;
    },
    emitMessage() {
      if (isRegistered) messages.emitValue();
    },
  };
}
