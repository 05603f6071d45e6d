import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpoolEntry } from '../../domain/entries';
import { useFormatters } from '../../hooks/useFormatters';
import { getFilamentName, joinDetails } from '../../i18n/recordLabels';
import { Icon } from '../controls/Icon';
import { ColorSwatch } from '../drawings/ColorSwatch';
import { RecordRow } from '../inventory/RecordRow';

interface SpoolChoiceRowProps {
  entry: SpoolEntry;
  isChecked: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function SpoolChoiceRow({
  entry: { spool, filament },
  ...row
}: SpoolChoiceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatWholeGrams } = useFormatters();
  const name = getFilamentName(filament, t);
  const location = spool.location ?? t('records.noLocation');
  const weight = spool.remainingWeightG !== null && formatWholeGrams(spool.remainingWeightG);

  return (
    <RecordRow
      {...row}
      role="checkbox"
      label={[name, filament.material, t('records.spoolNumber', { id: spool.id }), weight, location]
        .filter(Boolean)
        .join(', ')}
      leading={<ColorSwatch color={filament.color} />}
      title={name}
      badge={filament.material}
      subtitle={joinDetails(`#${spool.id}`, weight, location)}
      trailing={
        <Icon
          name={row.isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={row.isChecked ? 'accentText' : 'textMuted'}
        />
      }
    />
  );
}
