import { router } from 'expo-router';

/** Returns the action of every add button. */
export function useAddEvent(): () => void {
  return () => router.navigate('/event/new');
}
