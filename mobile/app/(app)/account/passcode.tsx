export { ChangePasscodeScreen as default } from '@/components/lock/ChangePasscodeScreen';
