import type { ReactNode } from 'react';
import { PromptsEditor } from './prompts/PromptsEditor';

export function PromptsStep({ onDone }: { onDone(): void }): ReactNode {
  return <PromptsEditor step={{ title: 'Give them something to ask', onDone }} />;
}
