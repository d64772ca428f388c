import { router } from 'expo-router';

/** `navigate` ignores a route that is already open, so a double tap opens one screen. */
export function openEvent(id: string): void {
  router.navigate(`/event/${id}`);
}
