import {
  getFile,
  getMediaUrl,
  getStaffMediaUrl,
  postUploadUrl,
  putUpload,
} from '../controllers/mediaController.ts';
import type { Route } from './route.ts';

export const mediaRoutes: Route[] = [
  { method: 'post', path: '/media/upload-url', access: 'active', limit: 'upload', controller: postUploadUrl },
  { method: 'get', path: '/media/:key/url', access: 'active', controller: getMediaUrl },
  { method: 'get', path: '/staff/media/:key/url', access: 'staff', controller: getStaffMediaUrl },
  // Players and uploaders send no session token: these two are authorised by the URL's signature.
  { method: 'put', path: '/media/:key', access: 'public', raw: true, controller: putUpload },
  { method: 'get', path: '/media/:key', access: 'public', controller: getFile },
];
