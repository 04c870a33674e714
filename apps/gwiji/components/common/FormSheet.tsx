import { useState, type PropsWithChildren } from 'react';
import { BottomSheet, type SheetProps } from './BottomSheet';
import { DiscardSheet } from './DiscardSheet';

interface FormSheetProps extends SheetProps, PropsWithChildren {
  title: string;
  isDirty: boolean;
}

/** While `isDirty`, Android Back, the backdrop and the close button ask before they discard the input. */
export function FormSheet({ isDirty, onDismiss, ...sheetProps }: FormSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <BottomSheet {...sheetProps} onDismiss={isDirty ? () => setIsConfirming(true) : onDismiss} />
      {isConfirming && <DiscardSheet onDiscard={onDismiss} onDismiss={() => setIsConfirming(false)} />}
    </>
  );
}
