export { CloseAccountScreen as default } from '@/components/settings/CloseAccountScreen';
