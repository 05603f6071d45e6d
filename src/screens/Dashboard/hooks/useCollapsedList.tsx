import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/controls/TextButton';

const COLLAPSED_COUNT = 6;

/** Shows the first few of `items`, and a button for the rest if there are more. */
export function useCollapsedList<Item>(items: Item[]): {
  visibleItems: Item[];
  toggle: ReactElement | null;
} {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length <= COLLAPSED_COUNT) return { visibleItems: items, toggle: null };

  const label = isExpanded
    ? t('dashboard.showFewer')
    : t('dashboard.showAll', { total: items.length });
  return {
    visibleItems: isExpanded ? items : items.slice(0, COLLAPSED_COUNT),
    toggle: <TextButton label={label} onPress={() => setIsExpanded(!isExpanded)} />,
  };
}
