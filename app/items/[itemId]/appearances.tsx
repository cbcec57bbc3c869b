export { ItemAppearancesScreen as default } from '@/screens/itemDetail/ItemAppearancesScreen';
