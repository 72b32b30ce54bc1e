import {noop} from 'lodash-es';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

const CountContext = createContext(0);
const SetCountContext = createContext<Dispatch<SetStateAction<number>>>(noop);

export function OpenSheetCountProvider({children}: {children: ReactNode}) {
  const [count, setCount] = useState(0);
  return (
    <SetCountContext value={setCount}>
      <CountContext value={count}>{children}</CountContext>
    </SetCountContext>
  );
}

/** Counts the calling sheet as open for as long as it is mounted. */
export function useRegisterOpenSheet() {
  const setCount = useContext(SetCountContext);
  useEffect(() => {
    setCount(count => count + 1);
    return () => setCount(count => count - 1);
  }, [setCount]);
}

export function useIsSheetOpen(): boolean {
  return useContext(CountContext) > 0;
}
