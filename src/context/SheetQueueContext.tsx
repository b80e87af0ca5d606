import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Platform } from 'react-native';

/** Outlasts the dismissal animation. `onDismiss` cannot replace it: a modal that unmounts never calls it. */
const DISMISSAL_DELAY_MS = Platform.OS === 'ios' ? 600 : 0;

/** Presents sheets one at a time. iOS drops a modal that opens while another is visible or closing. */
class SheetQueue {
  private presentCallbacks: (() => void)[] = [];

  addSheet(presentSheet: () => void): void {
    this.presentCallbacks.push(presentSheet);
    if (this.presentCallbacks.length === 1) {
      presentSheet();
    }
  }

  removeSheet(presentSheet: () => void): void {
    const index = this.presentCallbacks.indexOf(presentSheet);
    if (index > 0) {
      this.presentCallbacks.splice(index, 1);
      return;
    }
    setTimeout(() => {
      this.presentCallbacks.shift();
      this.presentCallbacks[0]?.();
    }, DISMISSAL_DELAY_MS);
  }
}

const SheetQueueContext = createContext(new SheetQueue());

export function SheetQueueProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [queue] = useState(() => new SheetQueue());
  return <SheetQueueContext value={queue}>{children}</SheetQueueContext>;
}

/** Returns true while `isOpen`, once every sheet that opened earlier has closed. */
export function useIsSheetPresented(isOpen: boolean): boolean {
  const queue = useContext(SheetQueueContext);
  const [isFirstInQueue, setIsFirstInQueue] = useState(false);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const presentSheet = (): void => setIsFirstInQueue(true);
    queue.addSheet(presentSheet);
    return () => {
      setIsFirstInQueue(false);
      queue.removeSheet(presentSheet);
    };
  }, [isOpen, queue]);

  return isOpen && isFirstInQueue;
}
