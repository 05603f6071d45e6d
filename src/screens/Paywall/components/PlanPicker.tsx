import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/controls/AppText';
import { Icon } from '../../../components/controls/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import type { SubscriptionPlan } from '../../../services/billing';
import { MIN_ROW_HEIGHT, radii, spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/themeContext';

const PLANS: SubscriptionPlan[] = ['yearly', 'monthly'];

interface PlanPickerProps {
  value: SubscriptionPlan;
  isDisabled: boolean;
  onChange(plan: SubscriptionPlan): void;
}

export function PlanPicker({ value, isDisabled, onChange }: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('paywall.plan')} style={styles.group}>
      {PLANS.map((plan) => {
        const isChecked = plan === value;
        const title = t(`paywall.plans.${plan}.title`);
        const detail = t(`paywall.plans.${plan}.detail`);
        return (
          <Touchable
            key={plan}
            role="radio"
            label={`${title}, ${detail}`}
            isChecked={isChecked}
            isDisabled={isDisabled}
            onPress={() => onChange(plan)}
            style={[styles.plan, isChecked && styles.checked]}
          >
            <Icon
              name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isChecked ? 'accentText' : 'textMuted'}
            />
            <View style={styles.texts}>
              <AppText preset="rowTitle">{title}</AppText>
              <AppText preset="caption" color="textSecondary">
                {detail}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: spacing.sm },
  plan: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  texts: { flex: 1, gap: spacing.xxs },
}));
