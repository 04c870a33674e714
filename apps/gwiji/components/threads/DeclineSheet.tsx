import { formatTzs, type Thread } from '@gwiji/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeclineQuestion, useFinishBlocker } from '../../hooks/threads/useThreadActions';
import type { SheetProps } from '../common/BottomSheet';
import { ChipGroup, ChoiceChip } from '../common/ChoiceChip';
import { ConfirmationContent } from '../common/ConfirmationSheet';
import { FormSheet } from '../common/FormSheet';
import { TextField } from '../common/TextField';

const SUGGESTED_REASONS = ['outsideField', 'noTime', 'unclear'] as const;

type DeclineSheetProps = SheetProps & { thread: Thread };

function DeclineForm({
  thread,
  onDirtyChange,
  onDismiss,
}: DeclineSheetProps & { onDirtyChange(isDirty: boolean): void }) {
  const { t } = useTranslation();
  const decline = useDeclineQuestion(thread.id);
  const blocker = useFinishBlocker(thread.id);
  const [reason, setReason] = useState('');
  const suggestions: string[] = SUGGESTED_REASONS.map((name) => t(`threads.decline.reasons.${name}`));

  function changeReason(nextReason: string): void {
    setReason(nextReason);
    onDirtyChange(nextReason !== '' && !suggestions.includes(nextReason));
    decline.clearError();
  }

  return (
    <ConfirmationContent
      body={t('threads.decline.body', {
        name: thread.studentName,
        gross: formatTzs(thread.priceTzs),
        net: formatTzs(thread.netTzs),
      })}
      confirmLabel={t('threads.decline.confirm')}
      isDestructive
      isRunning={decline.isRunning}
      disabledReason={blocker && t(`threads.blockers.${blocker}`)}
      onConfirm={async () => (await decline.runAction(reason)) && onDismiss()}
      onDismiss={onDismiss}
    >
      <ChipGroup>
        {suggestions.map((suggestion) => (
          <ChoiceChip
            key={suggestion}
            role="radio"
            label={suggestion}
            isSelected={reason === suggestion}
            onPress={() => changeReason(suggestion)}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('threads.decline.reason')}
        multiline
        value={reason}
        onChangeText={changeReason}
        error={decline.error}
      />
    </ConfirmationContent>
  );
}

export function DeclineSheet({ thread, onDismiss }: DeclineSheetProps) {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  return (
    <FormSheet isDirty={isDirty} title={t('threads.decline.title')} onDismiss={onDismiss}>
      <DeclineForm thread={thread} onDirtyChange={setIsDirty} onDismiss={onDismiss} />
    </FormSheet>
  );
}
