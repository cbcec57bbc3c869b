import { createContext, use } from 'react';

/** Holds the action that a guest started until the sign-in prompt closes. */
export function createDeferredAction() {
  let deferredAction: (() => void) | null = null;
  return {
    deferAction(action: () => void) {
      deferredAction = action;
    },
    runDeferredAction() {
      deferredAction?.();
      deferredAction = null;
    },
    discardDeferredAction() {
      deferredAction = null;
    },
  };
}

export const DeferredActionContext = createContext(createDeferredAction());

export function useDeferredAction() {
  return use(DeferredActionContext);
}
