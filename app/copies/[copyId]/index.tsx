export { EditCopyScreen as default } from '@/screens/copyEditor/EditCopyScreen';
