export { InfoPageScreen } from './InfoPageScreen';
export { TownInfoScreen } from './TownInfoScreen';
