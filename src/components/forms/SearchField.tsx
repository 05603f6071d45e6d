import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeContext';
import { Icon } from '../controls/Icon';
import { IconButton } from '../controls/IconButton';
import { InputFrame, type InputFrameProps } from './InputFrame';

interface SearchFieldProps extends InputFrameProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ frameStyle, ...input }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <InputFrame
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={18} color="textMuted" />}
      trailing={
        input.value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('common.clearSearch')}
            onPress={() => input.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      frameStyle={[styles.frame, frameStyle]}
      {...input}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { minHeight: MIN_TOUCH_SIZE + 2, borderWidth: 1, backgroundColor: colors.card },
  clearButton: { marginRight: -spacing.md },
}));
