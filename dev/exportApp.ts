import { exportApp } from '../scripts/expo';

await exportApp('dev/app', ['--platform', 'web']);
