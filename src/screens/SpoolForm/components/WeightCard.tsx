import type { ReactElement } from 'react';
import { AppText } from '../../../components/controls/AppText';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { SpoolGauge } from '../../../components/drawings/SpoolGauge';
import { FieldColumns } from '../../../components/forms/FieldColumns';
import { FormNumberInput } from '../../../components/forms/FormInputs';
import type { FormContext } from '../../../components/forms/inputSchemas';
import { WeightFigure } from '../../../components/inventory/WeightFigure';
import { Card } from '../../../components/layout/Card';
import { DrawingRow } from '../../../components/layout/DrawingRow';
import { NO_COLOR } from '../../../domain/color';
import { formatOptionalInput } from '../../../domain/decimalInput';
import { getInheritedWeights, LEVEL_KINDS, type LevelKind } from '../../../domain/formWeights';
import type { Spool } from '../../../domain/records';
import { useFormatters } from '../../../hooks/useFormatters';
import { useFormField } from '../../../hooks/useFormField';
import { useWeightPreview } from '../hooks/useWeightPreview';

export function WeightCard({ context }: { context: FormContext<Spool> }): ReactElement {
  const { t, language, stored } = context;
  const { formatGrams } = useFormatters();
  const { onChange: setLevelKind } = useFormField<LevelKind>('weights.levelKind');
  const {
    filamentDetails,
    levelKind,
    levelText,
    baselineText,
    remainingWeightG,
    remainingFraction,
  } = useWeightPreview(context);
  const inheritedWeights = getInheritedWeights(filamentDetails);

  return (
    <Card title={t('forms.spool.weight')}>
      <FieldColumns>
        {(['initialWeightG', 'spoolWeightG'] as const).map((name) => (
          <FormNumberInput
            key={name}
            name={name}
            path={`weights.${name}`}
            placeholder={formatOptionalInput(inheritedWeights[name], language)}
          />
        ))}
      </FieldColumns>
      <SegmentedControl
        label={t('forms.spool.enterLevelAs')}
        segments={LEVEL_KINDS.map((value) => ({
          value,
          label: t(`forms.spool.levelKind.${value}`),
        }))}
        value={levelKind}
        onChange={setLevelKind}
      />
      <FormNumberInput
        name="levelG"
        path="weights.levelG"
        label={t(`forms.spool.level.${levelKind}`)}
        value={levelText}
        placeholder={baselineText}
        help={stored ? undefined : t('forms.spool.levelHelp')}
      />
      <DrawingRow
        isDecorative
        accessible
        drawing={
          <SpoolGauge
            size={64}
            color={filamentDetails?.filament.color ?? NO_COLOR}
            fraction={remainingFraction ?? 0}
          />
        }
      >
        <AppText preset="overline" color="textMuted">
          {t('weighing.remainingAfter')}
        </AppText>
        {remainingWeightG === null ? (
          <AppText preset="figure" color="textMuted">
            {t('records.status.unknown')}
          </AppText>
        ) : (
          <WeightFigure preset="figureMedium" text={formatGrams(remainingWeightG)} />
        )}
      </DrawingRow>
    </Card>
  );
}
