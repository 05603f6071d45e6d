import { useNavigation } from '@react-navigation/native';
import type { SpoolFilter } from '../domain/spoolFilter';

/** Returns a function that switches to the Spools tab, showing only what `filter` selects. */
export function useOpenSpoolList(): (filter: Partial<SpoolFilter>) => void {
  const navigation = useNavigation();
  return (filter) =>
    navigation.navigate('Tabs', { screen: 'Spools', params: { filter } }, { pop: true });
}
