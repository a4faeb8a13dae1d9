import { defineConfig } from 'vitest/config';
import base from '../../vitest.config.ts';

export default defineConfig({ test: { ...base.test, include: ['dev/dovecot/*.test.ts'], exclude: [] } });
