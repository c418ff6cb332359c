export { UpdateScreen as default } from '@/components/feed/UpdateScreen';
