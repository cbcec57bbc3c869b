export { PartsCheckScreen as default } from '@/screens/partsCheck/PartsCheckScreen';
