// A worker thread does not inherit the server's TypeScript loader.
import { register } from 'tsx/esm/api';

register();

export const { convertPhoto } = await import('./photo.ts');
export const { convertVoice } = await import('./voice.ts');
export default convertPhoto;
