import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../controls/TextButton';

/** Shows the first `collapsedCount` of `items`, and a button for the rest if there are more. */
export function useCollapsedList<Item>(
  items: Item[],
  collapsedCount: number,
): {
  visibleItems: Item[];
  toggle: ReactElement | null;
} {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length <= collapsedCount) return { visibleItems: items, toggle: null };

  const label = isExpanded ? t('common.showFewer') : t('common.showAll', { total: items.length });
  return {
    visibleItems: isExpanded ? items : items.slice(0, collapsedCount),
    toggle: <TextButton label={label} onPress={() => setIsExpanded(!isExpanded)} />,
  };
}
