export type TextRecognitionResult =
  /** `text` has one line for each printed line, in reading order, and is empty if the image has no text. */
  | { status: 'recognized'; text: string }
  /** The file is missing or is not an image. */
  | { status: 'unreadable' }
  /** This phone has no Arabic text recognition. */
  | { status: 'unsupported' };

/** Reads an image on the device. Calls may overlap. It rejects only for an unexpected failure. */
export interface TextRecognizer {
  recognizeText(imageUri: string): Promise<TextRecognitionResult>;
}
