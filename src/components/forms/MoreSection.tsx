import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ExtraFieldDefinition } from '../../domain/records';
import { ExpandSectionContext } from '../../hooks/useFormField';
import { spacing } from '../../theme/metrics';
import { Icon } from '../controls/Icon';
import { ListRow } from '../controls/ListRow';
import { RowGroup } from '../layout/Card';
import { ExtraFieldsCard } from './ExtraFieldsCard';

const MAX_NAMED_EXTRA_FIELDS = 4;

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
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          label={t('forms.more')}
          detail={[
            detail,
            ...extraFields.slice(0, MAX_NAMED_EXTRA_FIELDS).map(({ name }) => name),
          ].join(', ')}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
          }
        />
      </RowGroup>
      <View style={isExpanded ? styles.expanded : styles.collapsed}>
        <ExpandSectionContext value={() => setIsExpanded(true)}>
          {children}
          <ExtraFieldsCard definitions={extraFields} />
        </ExpandSectionContext>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  expanded: { gap: spacing.md },
  collapsed: { display: 'none' },
});
