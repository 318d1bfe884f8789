import type { Gender } from '@audio-dating/contracts/profile';
import type { ReactNode } from 'react';
import { MultipleChoice, type Choice } from '../ui';

const OPTIONS: Choice<Gender>[] = [
  { value: 'woman', label: 'Women' },
  { value: 'man', label: 'Men' },
  { value: 'nonbinary', label: 'Nonbinary people' },
];

export function SeekingField(props: {
  value: Gender[];
  onChange(seeking: Gender[]): void;
  error?: string;
}): ReactNode {
  return <MultipleChoice label="Who you would like to meet" options={OPTIONS} {...props} />;
}
