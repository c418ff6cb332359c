export { EmailLinkScreen as default } from '@/components/auth/EmailLinkScreen';
