export { SignInScreen as default } from '@/features/settings/SignInScreen';
