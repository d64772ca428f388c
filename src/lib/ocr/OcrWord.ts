import type { Box } from './Box';

export interface PositionedText {
  text: string;
  box: Box;
}

export interface OcrWord extends PositionedText {
  /** From 0 to 100. */
  confidence: number;
}

export type OcrLine = OcrWord[];
