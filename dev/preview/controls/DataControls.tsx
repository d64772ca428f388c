import type { ReactNode } from 'react';

import type { Preview } from '../createPreview';

export function DataControls({ preview }: { preview: Preview }): ReactNode {
  return (
    <section>
      <h2>Data</h2>
      <button onClick={preview.loadSampleEvents}>Load a sample season</button>
      <button onClick={preview.resetApp}>Reset</button>
    </section>
  );
}
