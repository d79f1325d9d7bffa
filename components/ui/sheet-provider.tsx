import { PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useId, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

interface ModalSheetStack {
  /** From the bottom sheet to the top sheet. */
  modalIds: string[];
  setModalIds: (update: (modalIds: string[]) => string[]) => void;
}

const ModalSheetContext = createContext<ModalSheetStack>({ modalIds: [], setModalIds: () => {} });

/**
 * Renders every `Sheet` above `children`, and hides `children` from screen readers while a modal
 * sheet is open. A View ignores `aria-modal`, and Android has no equivalent.
 */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [modalIds, setModalIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ modalIds, setModalIds }), [modalIds]);

  return (
    <ModalSheetContext value={stack}>
      <PortalProvider>
        {/* With view flattening, toggling `aria-hidden` would reparent the native screens. */}
        <View collapsable={false} aria-hidden={modalIds.length > 0} className="flex-1">
          {children}
        </View>
      </PortalProvider>
    </ModalSheetContext>
  );
}

/** Registers the calling sheet if `isModal`, and reports whether another modal sheet covers it. */
export function useSheetStack(isModal: boolean): { isCovered: boolean } {
  const id = useId();
  const { modalIds, setModalIds } = use(ModalSheetContext);

  useEffect(() => {
    if (!isModal) return;
    setModalIds((ids) => [...ids, id]);
    return () => setModalIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, isModal, setModalIds]);

  return { isCovered: modalIds.length > 0 && modalIds.at(-1) !== id };
}
