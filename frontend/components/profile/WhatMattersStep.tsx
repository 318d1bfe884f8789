import type { ReactNode } from 'react';
import { WhatMattersEditor } from './WhatMattersEditor';

export function WhatMattersStep({ onDone }: { onDone(): void }): ReactNode {
  return <WhatMattersEditor step={{ title: 'What matters to you?', onDone }} />;
}
