import type { ReactNode } from 'react';
import { HobbiesEditor } from './hobbies/HobbiesEditor';

export function HobbiesStep({ onDone }: { onDone(): void }): ReactNode {
  return <HobbiesEditor step={{ title: 'What do you love doing?', onDone }} />;
}
