import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getEntryStatus, type SpoolEntry } from '../../domain/entries';
import { getPrinterLabel } from '../../domain/printerTag';
import type { SpoolStatus } from '../../domain/spoolStatus';
import { getInitialWeight, getRemainingFraction } from '../../domain/spoolWeights';
import { useSetting } from '../../hooks/appContext';
import { useFormatters } from '../../hooks/useFormatters';
import { getFilamentName, getVendorName, joinDetails } from '../../i18n/recordLabels';
import { STATUS_COLORS, type ColorRole } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { useLayoutMode } from '../../theme/useLayoutMode';
import { AppText } from '../controls/AppText';
import { Icon, type IconName } from '../controls/Icon';
import { ColorSwatch } from '../drawings/ColorSwatch';
import { LevelBar } from '../drawings/LevelBar';
import { RecordRow } from './RecordRow';
import { WeightFigure } from './WeightFigure';

function Footnote({
  icon,
  text,
  color,
}: {
  icon: IconName;
  text: string;
  color: ColorRole;
}): ReactElement {
  return (
    <View style={styles.inline}>
      <Icon name={icon} size={13} color={color} />
      <AppText preset="caption" color={color} numberOfLines={1} style={styles.footnote}>
        {text}
      </AppText>
    </View>
  );
}

interface RemainingLevelProps {
  entry: SpoolEntry;
  status: SpoolStatus;
  statusText: string;
  weightText: string;
}

function RemainingLevel({
  entry,
  status,
  statusText,
  weightText,
}: RemainingLevelProps): ReactElement {
  const { isNarrow } = useLayoutMode();
  const { remainingWeightG } = entry.spool;
  const fraction = getRemainingFraction(
    remainingWeightG,
    getInitialWeight(entry.spool, entry.filament),
  );
  const { text: textColor, fill } = STATUS_COLORS[status];

  return (
    <View style={[styles.level, isNarrow && styles.narrowLevel]}>
      {remainingWeightG ? (
        <View style={styles.inline}>
          {status === 'low' && <Icon name="warning" size={13} color={textColor} />}
          <WeightFigure text={weightText} color={status === 'low' ? textColor : undefined} />
        </View>
      ) : (
        <AppText preset={status === 'empty' ? 'figure' : 'label'} color={textColor}>
          {statusText}
        </AppText>
      )}
      <LevelBar fraction={fraction ?? 0} color={fill} />
    </View>
  );
}

interface SpoolRowProps {
  entry: SpoolEntry;
  /** Pass a stable function: the row re-renders only when its props change. */
  onPress(spoolId: number): void;
  /** Replaces the location, such as "2 spare". */
  note?: string;
  noteColor?: ColorRole;
}

export const SpoolRow = memo(function SpoolRow({
  entry,
  onPress,
  note,
  noteColor = 'textMuted',
}: SpoolRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatWholeGrams } = useFormatters();
  const { spool, filament, vendor } = entry;
  const status = getEntryStatus(entry, useSetting('lowThresholdG'));
  const name = getFilamentName(filament, t);
  const vendorName = vendor && getVendorName(vendor, t);
  const printer = getPrinterLabel(spool.comment);

  const statusText = t(`records.status.${status}`);
  const weightText = formatWholeGrams(spool.remainingWeightG ?? 0);

  const sentenceParts = [
    name,
    filament.material,
    t('records.spoolNumber', { id: spool.id }),
    vendorName,
    note ?? spool.location,
    spool.remainingWeightG === null
      ? t('records.weightUnknown')
      : t('records.weightLeft', { weight: weightText }),
    status !== 'unknown' && statusText,
    printer && t('records.loadedIn', { printer }),
    spool.archived && t('records.archived'),
  ];

  return (
    <RecordRow
      label={sentenceParts.filter(Boolean).join(', ')}
      onPress={() => onPress(spool.id)}
      leading={<ColorSwatch color={filament.color} />}
      title={name}
      badge={filament.material}
      subtitle={
        note ? (
          <>
            {`#${spool.id} · `}
            <AppText preset="caption" color={noteColor}>
              {note}
            </AppText>
            {vendorName && ` · ${vendorName}`}
          </>
        ) : (
          joinDetails(`#${spool.id}`, vendorName, spool.location)
        )
      }
      footnote={
        <>
          {printer !== null && (
            <Footnote icon="print-outline" text={printer} color="textSecondary" />
          )}
          {spool.archived && (
            <Footnote icon="archive-outline" text={t('records.archived')} color="textMuted" />
          )}
        </>
      }
      figures={
        <RemainingLevel
          entry={entry}
          status={status}
          statusText={statusText}
          weightText={weightText}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  narrowLevel: { minWidth: 48 },
  footnote: { flexShrink: 1 },
  level: { minWidth: 64, alignItems: 'flex-end', gap: spacing.xs },
});
