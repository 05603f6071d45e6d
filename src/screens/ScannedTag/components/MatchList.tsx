import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SpoolRow } from '../../../components/inventory/SpoolRow';
import { CardList } from '../../../components/layout/CardList';
import type { SpoolEntry } from '../../../domain/entries';
import { useOpenSpool } from '../../../hooks/useOpenSpool';
import { TagHeader } from './TagHeader';

interface MatchListProps {
  uid: string;
  entries: SpoolEntry[];
}

/** The spools that all hold the tag's UID. */
export function MatchList({ uid, entries }: MatchListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openSpool = useOpenSpool();
  return (
    <CardList
      items={entries}
      getKey={({ spool }) => spool.id}
      renderRow={(entry) => <SpoolRow entry={entry} onPress={openSpool} />}
      bottomInset={insets.bottom}
      ListHeaderComponent={
        <TagHeader
          title={t('scan.matches.title', { count: entries.length })}
          message={t('scan.matches.message', { uid })}
        />
      }
    />
  );
}
