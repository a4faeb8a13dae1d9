export { IdeasScreen } from './IdeasScreen';
export { MyIdeasScreen } from './MyIdeasScreen';
export { ProposeScreen } from './ProposeScreen';
