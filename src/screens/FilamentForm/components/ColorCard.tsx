import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { Button } from '../../../components/controls/Button';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { SpoolGauge } from '../../../components/drawings/SpoolGauge';
import { FieldError } from '../../../components/forms/FieldLayout';
import { Card } from '../../../components/layout/Card';
import { DrawingRow } from '../../../components/layout/DrawingRow';
import { Notice } from '../../../components/layout/Notice';
import { canAddColor } from '../../../domain/colorEditing';
import type { FilamentColor, MultiColorDirection } from '../../../domain/records';
import { useFormField } from '../../../hooks/useFormField';
import { ColorRow } from './ColorRow';
import { ColorSheet } from './ColorSheet';

const DIRECTIONS: MultiColorDirection[] = ['coaxial', 'longitudinal'];

export function ColorCard(): ReactElement {
  const { t } = useTranslation();
  const { value: color, error, onChange, containerRef } = useFormField<FilamentColor>('color');
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const count = color.hexes.length;
  const direction = color.direction ?? 'coaxial';

  function getExplanation(): string {
    if (count === 0) return t('forms.color.noneDetail');
    return t(count === 1 ? 'forms.color.singleDetail' : `forms.color.directionDetail.${direction}`);
  }

  return (
    <View ref={containerRef} collapsable={false}>
      <Card title={t('records.field.color')}>
        <DrawingRow drawing={<SpoolGauge size={88} color={color} fraction={1} />}>
          <AppText preset="figure">
            {count === 0 ? t('forms.color.none') : t('forms.color.count', { count })}
          </AppText>
          <AppText preset="caption" color="textMuted">
            {getExplanation()}
          </AppText>
        </DrawingRow>
        {error ? <FieldError message={error} /> : null}
        {count > 1 && (
          <SegmentedControl
            label={t('forms.color.direction')}
            segments={DIRECTIONS.map((value) => ({
              value,
              label: t(`records.direction.${value}`),
            }))}
            value={direction}
            onChange={(value) => onChange({ ...color, direction: value })}
          />
        )}
        {count > 0 && (
          <View>
            {color.hexes.map((hex, index) => (
              <ColorRow
                key={index}
                color={color}
                hex={hex}
                index={index}
                onEdit={() => setEditedIndex(index)}
                onChange={onChange}
              />
            ))}
          </View>
        )}
        {canAddColor(color) ? (
          <Button
            variant="secondary"
            icon={count === 0 ? 'color-palette-outline' : 'add'}
            label={t(count === 0 ? 'forms.color.choose' : 'forms.color.add')}
            onPress={() => setEditedIndex(count)}
          />
        ) : (
          <Notice title={t('forms.color.listFull')} />
        )}
      </Card>
      {editedIndex !== null && (
        <ColorSheet
          color={color}
          index={editedIndex}
          onApply={(editedColor) => {
            onChange(editedColor);
            setEditedIndex(null);
          }}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </View>
  );
}
