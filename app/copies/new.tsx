export { NewCopyScreen as default } from '@/screens/copyEditor/NewCopyScreen';
