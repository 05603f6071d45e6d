import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CatalogStock } from '../../domain/catalogStock';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../controls/AppText';
import { RecordRow } from '../inventory/RecordRow';
import { WeightFigure } from '../inventory/WeightFigure';

interface StockRowProps extends Omit<ComponentProps<typeof RecordRow>, 'label' | 'figures'> {
  /** What screen readers say between the title and the stock. */
  spokenDetails: (string | null | false)[];
  stock: CatalogStock;
}

/** A catalog row that ends with the remaining weight and the spool count. */
export function StockRow({ spokenDetails, stock, ...row }: StockRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const hasSpools = stock.spoolCount > 0;
  const count = hasSpools
    ? t('common.spoolCount', { count: stock.spoolCount })
    : t('catalog.noSpools');
  const weight = stock.weightG === null ? null : formatWeight(stock.weightG);
  const spokenWeight =
    weight === null ? t('records.weightUnknown') : t('records.weightLeft', { weight });

  return (
    <RecordRow
      {...row}
      label={[row.title, ...spokenDetails, count, hasSpools && spokenWeight]
        .filter(Boolean)
        .join(', ')}
      figures={
        <>
          {hasSpools &&
            (weight === null ? (
              <AppText preset="label" color="textMuted">
                {t('records.status.unknown')}
              </AppText>
            ) : (
              <WeightFigure text={weight} />
            ))}
          <AppText preset="caption" color="textMuted">
            {count}
          </AppText>
        </>
      }
    />
  );
}
