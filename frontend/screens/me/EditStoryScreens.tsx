import type { ReactNode } from 'react';
import { HobbiesEditor } from '../../components/profile/hobbies/HobbiesEditor';
import { PromptsEditor } from '../../components/profile/prompts/PromptsEditor';
import { WhatMattersEditor } from '../../components/profile/WhatMattersEditor';

export const EditHobbiesScreen = (): ReactNode => <HobbiesEditor />;
export const EditPromptsScreen = (): ReactNode => <PromptsEditor />;
export const EditWhatMattersScreen = (): ReactNode => <WhatMattersEditor />;
