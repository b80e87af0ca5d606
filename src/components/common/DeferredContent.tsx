import {
  useDeferredValue,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

/** Renders each update of `children` in the background, after the urgent updates have been painted. */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children);
}
