export { OpenLinkScreen as default } from '@/features/officials/screens';
