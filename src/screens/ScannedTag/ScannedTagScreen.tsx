import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/layout/StackHeader';
import { useInventoryState } from '../../hooks/appContext';
import type { StackScreenProps } from '../../navigation/routes';
import { CandidateList } from './components/CandidateList';
import { MatchList } from './components/MatchList';

export function ScannedTagScreen({ route }: StackScreenProps<'ScannedTag'>): ReactElement {
  const { t } = useTranslation();
  const { uid, content, matchingIds } = route.params;
  const spools = useInventoryState((state) => state.inventory.spools);
  const matches = matchingIds.flatMap((id) => spools.get(id) ?? []);

  return (
    <>
      <StackHeader title={t('scan.tagTitle')} />
      {matches.length > 0 ? (
        <MatchList uid={uid} entries={matches} />
      ) : (
        <CandidateList uid={uid} content={content} />
      )}
    </>
  );
}
