export { EngineScreen as default } from '@/features/shell/EngineScreen';
