import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingState } from '../../components/layout/MissingState';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { useInventoryState } from '../../hooks/appContext';
import { useTagLink } from '../../hooks/useTagLink';
import type { StackScreenProps } from '../../navigation/routes';
import { LinkStep } from './components/LinkStep';
import { WriteStep } from './components/WriteStep';

export function WriteTagScreen({ route, navigation }: StackScreenProps<'WriteTag'>): ReactElement {
  const { t } = useTranslation();
  const details = useInventoryState((state) => state.inventory.spools.get(route.params.spoolId));
  const [writtenUid, setWrittenUid] = useState<string | null>(null);
  const link = useTagLink({
    successTitle: t('nfc.write.success'),
    onLinked() {
      // The user may have left while the request ran.
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  function renderStep(): ReactElement {
    if (!details) {
      return (
        <ScrollContent>
          <MissingState title={t('errors.spoolNotFound')} message={t('errors.advice.notFound')} />
        </ScrollContent>
      );
    }
    if (writtenUid !== null) return <LinkStep details={details} uid={writtenUid} link={link} />;
    return (
      <WriteStep
        details={details}
        onWritten={(uid) => {
          setWrittenUid(uid);
          link.linkTag({ details, uid });
        }}
      />
    );
  }

  return (
    <>
      <StackHeader title={t('nfc.write.title')} />
      {renderStep()}
    </>
  );
}
