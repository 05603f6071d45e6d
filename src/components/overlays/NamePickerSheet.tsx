import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { foldText } from '../../domain/searchText';
import { CONTROL_HEIGHT, spacing } from '../../theme/metrics';
import { Icon, type IconName } from '../controls/Icon';
import { ChoiceRow, ListRow } from '../controls/ListRow';
import type { PressProps } from '../controls/Touchable';
import { TextField } from '../forms/TextField';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

/** Room for the field and for one row that is not an existing name. */
const EXTRA_ROW_COUNT = 3;

export interface NamePickerSheetProps extends Pick<
  BottomSheetProps,
  'title' | 'subtitle' | 'onClose' | 'isBusy'
> {
  fieldLabel: string;
  icon: IconName;
  names: string[];
  selectedName: string | null;
  /** The label of the row that selects `null`. Without it there is no such row. */
  noneLabel?: string;
  /** Returns the message for a typed name that cannot be used. */
  validateName(name: string): string | null;
  onSelect(name: string | null): void;
}

/** Picks one of `names` with a single tap, or takes a new name. */
export function NamePickerSheet({
  fieldLabel,
  icon,
  names,
  selectedName,
  noneLabel,
  validateName,
  onSelect,
  ...sheet
}: NamePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [chosenName, setChosenName] = useState<string | null>();

  const typedName = text.trim().replace(/\s+/g, ' ');
  const error = typedName === '' ? null : validateName(typedName);
  const matches = names.filter((name) => foldText(name).includes(foldText(typedName)));
  // "shelf a" means the existing "Shelf A", not a second location.
  const existingName = names.find((name) => name.toLowerCase() === typedName.toLowerCase());
  const isUsable = typedName !== '' && error === null;

  // Based on all names, so that the sheet keeps its height while typing filters them.
  const listHeight =
    (names.length + EXTRA_ROW_COUNT) * CONTROL_HEIGHT * useWindowDimensions().fontScale;

  function getRowProps(name: string | null): Pick<PressProps, 'isBusy' | 'isDisabled' | 'onPress'> {
    return {
      isBusy: sheet.isBusy && name === chosenName,
      isDisabled: sheet.isBusy && name !== chosenName,
      onPress() {
        setChosenName(name);
        onSelect(name);
      },
    };
  }

  return (
    <BottomSheet {...sheet} hasList listHeight={listHeight}>
      <View style={styles.field}>
        <TextField
          label={fieldLabel}
          value={text}
          error={error}
          onChangeText={setText}
          leading={<Icon name="search" size={18} color="textMuted" />}
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={isUsable ? getRowProps(existingName ?? typedName).onPress : undefined}
        />
      </View>
      <FlashList
        data={matches}
        keyExtractor={(name) => name}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          isUsable && existingName === undefined ? (
            <ListRow
              icon="add-circle-outline"
              label={t('common.createName', { name: typedName })}
              trailing={null}
              {...getRowProps(typedName)}
            />
          ) : null
        }
        renderItem={({ item: name }) => (
          <ChoiceRow
            icon={icon}
            label={name}
            isChecked={name === selectedName}
            {...getRowProps(name)}
          />
        )}
        ListFooterComponent={
          noneLabel && typedName === '' ? (
            <ChoiceRow
              icon="remove-circle-outline"
              label={noneLabel}
              isChecked={selectedName === null}
              {...getRowProps(null)}
            />
          ) : null
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
