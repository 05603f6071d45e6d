import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useFormContext, useFormState, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ScrollToFieldContext } from '../../hooks/useFormField';
import type { SaveStatus } from '../../hooks/useFormSaver';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { spacing } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { Notice } from '../layout/Notice';
import { FormScreen } from './FormScreen';

interface RecordFormLayoutProps<Output> {
  status: SaveStatus;
  saveLabel: string;
  /** Receives the output of the form's schema. */
  onSave(output: Output): void;
  children: ReactNode;
}

/** The scrolling cards of a record's form above its Save button. */
export function RecordFormLayout<Output>({
  status: { isSaving, isSaved, interruption },
  saveLabel,
  onSave,
  children,
}: RecordFormLayoutProps<Output>): ReactElement {
  const guardWrite = useWriteGuard();
  const { handleSubmit } = useFormContext<FieldValues, unknown, Output>();
  const { isDirty } = useFormState();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToField = useCallback((view: View) => {
    if (contentRef.current === null) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      // One frame later the native scroll view has the height of a section that just expanded.
      requestAnimationFrame(() =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - spacing.xxl) }),
      ),
    );
  }, []);

  useEffect(() => {
    if (interruption) scrollRef.current?.scrollTo({ y: 0 });
  }, [interruption]);

  return (
    <FormScreen
      scrollRef={scrollRef}
      hasUnsavedChanges={!isSaved && (isDirty || interruption !== null)}
      footer={
        <Button
          label={saveLabel}
          isBusy={isSaving || isSaved}
          {...guardWrite(handleSubmit(onSave))}
        />
      }
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, isSaving && styles.frozen]}
      >
        {interruption && <Notice tone="warning" {...interruption} />}
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  frozen: { pointerEvents: 'none' },
});
