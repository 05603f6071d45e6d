import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { ColorSwatch } from '../../../components/drawings/ColorSwatch';
import { ColorPalette } from '../../../components/forms/ColorPalette';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/layout/Card';
import { Notice } from '../../../components/layout/Notice';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { parseOpenSpoolMaterial } from '../../../domain/openSpoolMaterial';
import { spacing } from '../../../theme/metrics';
import type { TagForm } from '../hooks/useTagForm';

const TEMPERATURE_FIELDS = ['minTemp', 'maxTemp'] as const;

/** The nozzle range, and the values that the payload needs but the filament lacks. */
export function TagFields({ form }: { form: TagForm }): ReactElement {
  const { t } = useTranslation();
  const { material, hexes } = form.draft;
  const colorField = form.getField('color');
  const isUnknownMaterial = material !== '' && !parseOpenSpoolMaterial(material).isKnownType;

  return (
    <>
      {(form.needsMaterial || form.needsColor) && (
        <Card title={t('nfc.write.missingTitle')}>
          {form.needsMaterial && (
            <TextField
              label={t('records.field.material')}
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={MAX_NAME_LENGTH}
              {...form.getField('material')}
            />
          )}
          {isUnknownMaterial && (
            <Notice
              tone="warning"
              title={t('nfc.write.unknownMaterial')}
              detail={t('nfc.write.unknownMaterialDetail')}
            />
          )}
          {form.needsColor && (
            <TextField
              label={t('records.field.color')}
              placeholder={t('nfc.write.colorPlaceholder')}
              autoCapitalize="characters"
              autoCorrect={false}
              leading={<ColorSwatch color={{ hexes, direction: null }} size={24} />}
              {...colorField}
            />
          )}
          {form.needsColor && (
            <View style={styles.palette}>
              <ColorPalette selectedHex={hexes[0] ?? null} onSelect={colorField.onChangeText} />
            </View>
          )}
          <AppText preset="caption" color="textMuted">
            {t('nfc.write.missingHelp')}
          </AppText>
        </Card>
      )}
      <Card title={t('records.field.extruderTempC')}>
        <View style={styles.range}>
          {TEMPERATURE_FIELDS.map((name) => (
            <TextField
              key={name}
              label={t(`nfc.write.${name}`)}
              unit="°C"
              keyboardType="number-pad"
              selectTextOnFocus
              containerStyle={styles.rangeField}
              {...form.getField(name)}
            />
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  palette: { marginHorizontal: -spacing.lg },
  range: { flexDirection: 'row', gap: spacing.md },
  rangeField: { flex: 1 },
});
