import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Filament } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../layout/Card';
import { StatGrid } from '../layout/StatGrid';

export function PrintSettingsCard({ filament }: { filament: Filament }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatQuantity = (value: number | null, unit: string): string | null =>
    value === null ? null : `${formatNumber(value, 3)}\u00A0${unit}`;

  return (
    <Card title={t('records.printSettings.title')}>
      <StatGrid
        stats={[
          {
            label: t('records.printSettings.nozzle'),
            value: formatQuantity(filament.extruderTempC, '°C'),
          },
          { label: t('records.printSettings.bed'), value: formatQuantity(filament.bedTempC, '°C') },
          {
            label: t('records.field.diameterMm'),
            value: formatQuantity(filament.diameterMm, 'mm'),
          },
          {
            label: t('records.field.densityGcm3'),
            value: formatQuantity(filament.densityGcm3, 'g/cm³'),
          },
        ]}
      />
    </Card>
  );
}
