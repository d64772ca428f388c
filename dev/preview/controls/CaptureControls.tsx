import { type ReactNode, useState } from 'react';

import { SAMPLE_NAMES, type SampleName } from '../../samples/buildSampleText';
import type { Preview } from '../createPreview';
import { pickImageUris } from '../pickFiles';
import { SelectControl } from './SelectControl';

export function CaptureControls({ preview }: { preview: Preview }): ReactNode {
  const [sampleName, setSampleName] = useState<SampleName>('wedding');

  const shareFiles = async (): Promise<void> => {
    const imageUris = await pickImageUris();
    if (imageUris.length > 0) preview.services.sharing.emitShare({ imageUris });
  };

  return (
    <section>
      <h2>Capture</h2>
      <SelectControl label="Sample" options={SAMPLE_NAMES} value={sampleName} onChange={setSampleName} />
      <button onClick={() => preview.addSampleScreenshot(sampleName)}>Add as screenshot</button>
      <button onClick={() => preview.shareSampleImages([sampleName])}>Share as image</button>
      <button onClick={() => preview.shareSampleText(sampleName)}>Share as text</button>
      <button onClick={shareFiles}>Share image files…</button>
      <p>A screenshot is read only while auto-capture is on.</p>
    </section>
  );
}
