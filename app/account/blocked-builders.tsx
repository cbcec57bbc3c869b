export { BlockedBuildersScreen as default } from '@/screens/blockedBuilders/BlockedBuildersScreen';
