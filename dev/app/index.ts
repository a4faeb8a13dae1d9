import { mount } from '@/mount';
import { serverUrl } from './serverUrl';

mount({
  serverUrl,
  reportCrash: console.error,
});
