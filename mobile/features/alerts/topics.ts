import { topics, type Topic } from '@belfry/core/notifications/api';
import type { IconName } from '@/components/Icon';
import { savedStore } from '@/store/savedStore';

export const topicIcons: Record<Topic, IconName> = {
  weather: 'thunderstorm-outline',
  roadworks: 'construct-outline',
  events: 'calendar-outline',
};

export const useTopicStore = savedStore<{ chosen: readonly Topic[] }>('topics', { chosen: topics });

export const chooseTopic = (changed: Topic, wanted: boolean): void =>
  void useTopicStore.setState(({ chosen }) => ({
    chosen: topics.filter((topic) => (topic === changed ? wanted : chosen.includes(topic))),
  }));
