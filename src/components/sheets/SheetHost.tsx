import {
  createContext,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {ToastHost} from '../ui/ToastHost';

export const SetOpenSheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Shows toasts over the app. A sheet is a native modal that would cover them, so it shows its own. */
export function SheetHost({children}: {children: ReactNode}) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      {children}
      {openSheetCount === 0 && <ToastHost />}
    </SetOpenSheetCountContext>
  );
}
