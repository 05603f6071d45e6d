import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { IconButton } from '../../../components/controls/IconButton';
import { Touchable } from '../../../components/controls/Touchable';
import { ColorSwatch } from '../../../components/drawings/ColorSwatch';
import { parseRgba } from '../../../domain/color';
import { moveColor, OPAQUE_ALPHA, removeAlpha, removeColorAt } from '../../../domain/colorEditing';
import type { FilamentColor } from '../../../domain/records';
import { useFormatters } from '../../../hooks/useFormatters';
import { CONTROL_HEIGHT, spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/themeContext';

interface ColorRowProps {
  color: FilamentColor;
  /** The entry of `color.hexes` at `index`. */
  hex: string;
  index: number;
  onEdit(): void;
  onChange(color: FilamentColor): void;
}

export function ColorRow({ color, hex, index, onEdit, onChange }: ColorRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPercent } = useFormatters();
  const position = index + 1;
  const code = `#${removeAlpha(hex)}`;
  const { alpha } = parseRgba(hex);
  const opacity =
    alpha === OPAQUE_ALPHA
      ? null
      : t('forms.color.opacityValue', { percent: formatPercent(alpha / OPAQUE_ALPHA) });
  const description = opacity ? `${code}, ${opacity}` : code;

  return (
    <View style={styles.row}>
      <Touchable
        label={t('forms.color.edit', { position, description })}
        onPress={onEdit}
        style={styles.editButton}
      >
        <ColorSwatch color={{ hexes: [hex], direction: null }} size={32} />
        <View style={styles.texts}>
          <AppText preset="rowTitle" color="accentText" numberOfLines={1} adjustsFontSizeToFit>
            {code}
          </AppText>
          {opacity && (
            <AppText preset="caption" color="textMuted">
              {opacity}
            </AppText>
          )}
        </View>
      </Touchable>
      {color.hexes.length > 1 && (
        <>
          <IconButton
            icon="arrow-up"
            variant="plain"
            label={t('forms.color.moveUp', { position })}
            isDisabled={index === 0}
            onPress={() => onChange(moveColor(color, index, index - 1))}
          />
          <IconButton
            icon="arrow-down"
            variant="plain"
            label={t('forms.color.moveDown', { position })}
            isDisabled={position === color.hexes.length}
            onPress={() => onChange(moveColor(color, index, index + 1))}
          />
        </>
      )}
      <IconButton
        icon="trash-outline"
        variant="plain"
        label={t('forms.color.remove', { position })}
        onPress={() => onChange(removeColorAt(color, index))}
        style={styles.removeButton}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  editButton: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  removeButton: { marginRight: -spacing.sm },
}));
