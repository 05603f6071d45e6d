import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmTagLinkQuestion } from '../../domain/tagLinkQuestions';
import { useInventoryState } from '../../hooks/appContext';
import type { TagLink } from '../../hooks/useTagLink';
import { getSpoolLabel } from '../../i18n/recordLabels';
import type { ButtonProps } from '../controls/Button';
import { RowGroup } from '../layout/Card';
import { renderDetailRows } from '../layout/DetailRow';
import { ConfirmSheet } from '../overlays/ConfirmSheet';

type Choice = 'moveTag' | 'replaceLotNr' | 'keepLotNr';

/** Asks the open question of `link`: whether to move the tag, or to replace the lot number. */
export function TagLinkSheet({ link }: { link: TagLink }): ReactElement | null {
  const { t } = useTranslation();
  const spools = useInventoryState((state) => state.inventory.spools);
  const [lastChoice, setLastChoice] = useState<Choice>();
  if (!link.pendingAttempt) return null;

  const { details, uid, question, answers = {} } = link.pendingAttempt;
  const getButtonProps = (choice: Choice): ButtonProps => ({
    label: t(`nfc.link.${choice}.action`),
    isBusy: link.isSaving && choice === lastChoice,
    onPress() {
      setLastChoice(choice);
      const updatedAnswers =
        choice === 'keepLotNr'
          ? { ...answers, keepsLotNr: true }
          : confirmTagLinkQuestion(answers, question);
      link.linkTag({ details, uid, answers: updatedAnswers });
    },
  });
  const sheet = {
    title: t(`nfc.link.${question.kind}.title`),
    subtitle: getSpoolLabel(details, t),
    onClose: link.dismissQuestion,
  };

  if (question.kind === 'moveTag') {
    const holderLabels = question.holders.map(({ id }) => {
      const entry = spools.get(id);
      return entry ? getSpoolLabel(entry, t) : `#${id}`;
    });
    const message = t('nfc.link.moveTag.message', { holders: holderLabels.join(', ') });
    return <ConfirmSheet {...sheet} message={message} confirm={getButtonProps('moveTag')} />;
  }
  return (
    <ConfirmSheet
      {...sheet}
      message={t(question.canKeep ? 'nfc.link.keepLotNr.message' : 'nfc.link.replaceLotNr.message')}
      confirm={{ ...getButtonProps('replaceLotNr'), variant: 'destructive' }}
      alternative={question.canKeep ? getButtonProps('keepLotNr') : undefined}
    >
      <RowGroup>
        {renderDetailRows([
          { label: t('records.field.lotNr'), value: question.lotNr },
          { label: t('nfc.tagId'), value: uid },
        ])}
      </RowGroup>
    </ConfirmSheet>
  );
}
