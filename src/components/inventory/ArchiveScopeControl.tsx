import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ARCHIVE_SCOPES, type ArchiveScope } from '../../domain/spoolFilter';
import { SegmentedControl } from '../controls/SegmentedControl';

interface ArchiveScopeControlProps {
  value: ArchiveScope;
  onChange(scope: ArchiveScope): void;
}

export function ArchiveScopeControl(props: ArchiveScopeControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t('spoolList.archiveScope.title')}
      segments={ARCHIVE_SCOPES.map((value) => ({
        value,
        label: t(`spoolList.archiveScope.${value}`),
      }))}
    />
  );
}
