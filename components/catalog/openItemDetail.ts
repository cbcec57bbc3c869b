import { router } from 'expo-router';

export function openItemDetail({ id }: { id: string }): void {
  router.push(`/items/${id}`);
}
