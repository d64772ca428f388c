import { type ReactNode, useState } from 'react';

import type { Preview } from '../createPreview';
import { getPreviewApiUrl } from '../createPreviewServices';

interface SentMessage {
  phoneE164: string;
  text: string;
}

export function TribeControls({ preview }: { preview: Preview }): ReactNode {
  const [lastMessage, setLastMessage] = useState('');

  const showLastMessage = async (): Promise<void> => {
    const response = await fetch(`${getPreviewApiUrl()}/dev/sms`);
    const [message]: SentMessage[] = await response.json();
    setLastMessage(message?.text ?? 'No SMS has been sent.');
  };

  return (
    <section>
      <h2>Tribes</h2>
      <button onClick={showLastMessage}>Show the last SMS</button>
      <button onClick={preview.services.push.emitMessage}>Send a push message</button>
      <p dir="auto">{lastMessage}</p>
      <a href={`${getPreviewApiUrl()}/console`} target="_blank" rel="noreferrer">
        Reviewers’ console
      </a>
    </section>
  );
}
