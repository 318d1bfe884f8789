// A worker thread does not inherit the server's TypeScript loader.
import { register } from 'tsx/esm/api';

register();

// The HEIC decoder prints its complaints, which would land among the server's JSON log lines.
console.log = () => {};

export const { convertPhoto } = await import('./photo.ts');
export const { convertVoice } = await import('./voice.ts');
export default convertPhoto;
