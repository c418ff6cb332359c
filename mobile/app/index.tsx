export { RedirectHome as default } from '@/components/navigation/RedirectHome';
