import { useContext, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ExtraFieldDefinition } from '../../domain/records';
import { ExpandSectionContext, ScrollToFieldContext } from '../../hooks/useFormField';
import { spacing } from '../../theme/metrics';
import { Icon } from '../controls/Icon';
import { ListRow } from '../controls/ListRow';
import { RowGroup } from '../layout/Card';
import { ExtraFieldsCard } from './ExtraFieldsCard';

interface MoreSectionProps {
  /** Names the fields in `children`. */
  detail: string;
  /** Their controls follow `children`. */
  extraFields: ExtraFieldDefinition[];
  children: ReactNode;
}

/** Collapsed fields stay mounted, so that an invalid one can expand the section. */
export function MoreSection({ detail, extraFields, children }: MoreSectionProps): ReactElement {
  const { t } = useTranslation();
  const scrollToField = useContext(ScrollToFieldContext);
  const headerRef = useRef<View>(null);
  const [expandedBy, setExpandedBy] = useState<'user' | 'invalidField' | null>(null);
  const isExpanded = expandedBy !== null;

  // The header is the form's last row, so the fields would otherwise appear off screen.
  useEffect(() => {
    if (expandedBy === 'user' && headerRef.current) scrollToField?.(headerRef.current);
  }, [expandedBy, scrollToField]);

  return (
    <>
      <View ref={headerRef} collapsable={false}>
        <RowGroup style={styles.header}>
          <ListRow
            label={t('forms.more')}
            detail={extraFields.length > 0 ? t('forms.withExtraFields', { detail }) : detail}
            isExpanded={isExpanded}
            onPress={() => setExpandedBy(isExpanded ? null : 'user')}
            trailing={
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
            }
          />
        </RowGroup>
      </View>
      <View style={isExpanded ? styles.expanded : styles.collapsed}>
        <ExpandSectionContext value={() => setExpandedBy('invalidField')}>
          {children}
          <ExtraFieldsCard definitions={extraFields} />
        </ExpandSectionContext>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.xs },
  expanded: { gap: spacing.md },
  collapsed: { display: 'none' },
});
