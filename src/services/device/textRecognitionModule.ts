import { requireNativeModule } from 'expo';

import type { VisionObservation } from '@/lib/ocr/joinVisionObservations';
import type { OcrLine } from '@/lib/ocr/OcrWord';
import type { TesseractRequest } from '@/lib/ocr/TesseractRequest';

/** The functions of modules/text-recognition. Both recognisers can reject with `ERR_IMAGE_UNREADABLE`. */
export interface TextRecognitionModule {
  /** iOS only. Rejects with `ERR_ARABIC_UNSUPPORTED` if Vision has no Arabic. */
  runVision(imageUri: string, maxPixelSize: number): Promise<VisionObservation[]>;
  /** iOS only. */
  excludeFromBackup(directoryUri: string): Promise<void>;
  /** Android only. */
  runTesseract(
    imageUri: string,
    maxSize: { width: number; height: number },
    request: TesseractRequest,
  ): Promise<OcrLine[][]>;
}

export const textRecognitionModule = requireNativeModule<TextRecognitionModule>('TextRecognition');
