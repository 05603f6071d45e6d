import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { renderDetailRows } from '../../../components/layout/DetailRow';
import type { FilamentDetails } from '../../../domain/records';
import { useFilamentFieldDetails } from '../../../hooks/useFilamentFieldDetails';

export function FilamentCard({
  details: { filament },
}: {
  details: FilamentDetails;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fieldDetails = useFilamentFieldDetails(filament);
  return (
    <RowGroup title={t('records.field.filamentId')}>
      {renderDetailRows(fieldDetails)}
      <ListRow
        icon="albums-outline"
        label={t('spoolDetail.openFilament')}
        onPress={() => navigation.navigate('FilamentDetail', { filamentId: filament.id })}
      />
    </RowGroup>
  );
}
