import { useState, type ComponentProps, type ComponentType } from 'react';
import type { SheetProps } from './BottomSheet';
import { MenuRow } from './MenuRow';

type SheetMenuRowProps = Omit<ComponentProps<typeof MenuRow>, 'onPress'> & {
  Sheet: ComponentType<SheetProps>;
};

/** A menu row that opens `Sheet`. */
export function SheetMenuRow({ Sheet, ...rowProps }: SheetMenuRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && <Sheet onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
