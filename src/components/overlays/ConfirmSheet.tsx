import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../controls/AppText';
import { Button, type ButtonProps } from '../controls/Button';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

interface ConfirmSheetProps extends Pick<
  BottomSheetProps,
  'title' | 'subtitle' | 'onClose' | 'children'
> {
  /** The consequence. */
  message: string;
  confirm: ButtonProps;
  /** A gentler way out, shown between the confirm and cancel buttons. */
  alternative?: ButtonProps;
  cancelLabel?: string;
}

export function ConfirmSheet({
  message,
  confirm,
  alternative,
  cancelLabel,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const isBusy = confirm.isBusy || alternative?.isBusy;
  return (
    <BottomSheet
      {...sheet}
      isBusy={isBusy}
      footer={
        <>
          <Button isDisabled={alternative?.isBusy} {...confirm} />
          {alternative && (
            <Button variant="secondary" isDisabled={confirm.isBusy} {...alternative} />
          )}
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            isDisabled={isBusy}
            onPress={sheet.onClose}
          />
        </>
      }
    >
      <AppText preset="bodyLarge" color="textSecondary">
        {message}
      </AppText>
      {children}
    </BottomSheet>
  );
}
