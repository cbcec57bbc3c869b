export { AboutScreen as default } from '@/screens/account/AboutScreen';
