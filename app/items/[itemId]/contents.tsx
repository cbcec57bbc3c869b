export { ItemContentsScreen as default } from '@/screens/itemDetail/ItemContentsScreen';
