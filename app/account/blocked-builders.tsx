export { BlockedBuildersScreen as default } from '@/screens/blocked-builders/BlockedBuildersScreen';
