export { MyMocsScreen as default } from '@/screens/myMocs/MyMocsScreen';
