import type { Gender } from '@audio-dating/contracts/profile';
import type { ReactNode } from 'react';
import { SingleChoice, type Choice } from '../ui';

const OPTIONS: Choice<Gender>[] = [
  { value: 'woman', label: 'Woman' },
  { value: 'man', label: 'Man' },
  { value: 'nonbinary', label: 'Nonbinary' },
];

export function GenderField(props: {
  value: Gender | undefined;
  onChange(gender: Gender): void;
  error?: string;
}): ReactNode {
  return <SingleChoice label="Your gender" options={OPTIONS} {...props} />;
}
