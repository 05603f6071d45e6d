import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { type IconName } from '../../../components/controls/Icon';
import { ActionRow } from '../../../components/layout/ActionRow';
import { RowGroup } from '../../../components/layout/Card';
import type { WeightAction } from '../../../domain/history';
import type { Spool } from '../../../domain/records';
import { isSameWeightState } from '../../../domain/weightChange';
import { useCollapsedList } from '../../../components/layout/useCollapsedList';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import { joinDetails } from '../../../i18n/recordLabels';
import type { SpoolHistory } from '../hooks/useSpoolHistory';
import { useWeightText } from '../hooks/useWeightText';

const COLLAPSED_ENTRY_COUNT = 3;

const ACTION_ICONS: Record<WeightAction['kind'], IconName> = {
  usage: 'remove-circle-outline',
  measurement: 'scale-outline',
  markedEmpty: 'close-circle-outline',
};

export function HistoryCard({
  spool,
  history,
}: {
  spool: Spool;
  history: SpoolHistory;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount, formatGrams, formatMoment } = useFormatters();
  const { describeRemaining } = useWeightText();
  const guardWrite = useWriteGuard();
  const { visibleItems, toggle } = useCollapsedList(history.entries, COLLAPSED_ENTRY_COUNT);
  if (history.entries.length === 0) return null;

  function describeAction(action: WeightAction): string {
    if (action.kind === 'usage')
      return t('weighing.history.usage', { amount: formatAmount(action.amount) });
    if (action.kind === 'markedEmpty') return t('weighing.history.markedEmpty');
    return t('weighing.history.measurement', { weight: formatGrams(action.grossWeightG) });
  }

  return (
    <RowGroup title={t('weighing.history.title')}>
      {visibleItems.map((entry, index) => {
        const title = describeAction(entry.action);
        const detail = joinDetails(
          formatMoment(entry.recordedAt),
          describeRemaining(entry.change.after.remainingWeightG),
        );
        const canUndo = index === 0 && isSameWeightState(spool, entry.change.after);
        const undo = {
          text: t('common.undo'),
          label: t('weighing.history.undoLabel', { entry: title }),
          isDisabled: history.isUndoing,
          ...guardWrite(() => history.undoEntry(entry)),
        };
        return (
          <ActionRow
            key={entry.recordedAt}
            icon={ACTION_ICONS[entry.action.kind]}
            action={canUndo ? undo : undefined}
          >
            <View accessible aria-label={`${title}, ${detail}`}>
              <AppText preset="bodyStrong">{title}</AppText>
              <AppText preset="caption" color="textMuted">
                {detail}
              </AppText>
            </View>
          </ActionRow>
        );
      })}
      {toggle}
    </RowGroup>
  );
}
