import { createAlert } from '@belfry/core/alerts/staffApi';
import { registerDevice, setDeviceTopics, unregisterDevice } from '@belfry/core/notifications/api';
import { Platform } from 'react-native';
import { request } from '../api';
import type { PushGateway } from './types';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';

export const pushGateway: PushGateway = {
  register: (pushToken, topics) =>
    request(registerDevice, { body: { pushToken, platform, topics: [...topics] } }),
  setTopics: (topics) => request(setDeviceTopics, { body: { topics: [...topics] } }),
  unregister: () => request(unregisterDevice),
  send: (topic, title, body, { endsAt, idempotencyKey } = {}) =>
    request(createAlert, { body: { topic, title, body, endsAt }, idempotencyKey }),
};
