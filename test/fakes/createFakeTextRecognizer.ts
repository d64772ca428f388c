import type { TextRecognizer } from '@/services/TextRecognizer';

export interface FakeTextRecognizer extends TextRecognizer {
  /** Returns the URI of a new image that reads as `text`. Any other URI is unreadable. */
  createImage(text: string): string;
}

export function createFakeTextRecognizer(): FakeTextRecognizer {
  const textByUri = new Map<string, string>();

  return {
    createImage(text) {
      const uri = `file:///photos/${textByUri.size}.png`;
      textByUri.set(uri, text);
      return uri;
    },
    async recognizeText(imageUri) {
      const text = textByUri.get(imageUri);
      return text === undefined ? { status: 'unreadable' } : { status: 'recognized', text };
    },
  };
}
