export { AnswerScreen as default } from '@/features/officials/screens';
