export { PollScreen } from './PollScreen';
export { PollsScreen } from './PollsScreen';
