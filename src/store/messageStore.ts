import { type StoreApi, createStore } from 'zustand/vanilla';

export type MessageCode =
  | 'pointNotSaved'
  | 'undoNotSaved'
  | 'changeNotSaved'
  | 'matchNotStarted'
  | 'matchNotEnded'
  | 'matchNotDeleted'
  | 'matchUnreadable'
  | 'workoutDenied'
  | 'workoutUnavailable'
  | 'workoutBusy'
  | 'workoutNotStarted'
  | 'workoutSaveFailed'
  | 'settingsNotOpened';

export interface MessageState {
  /** A new object each time, so that a repeated message restarts its display time. */
  readonly message: { readonly code: MessageCode } | null;
  showMessage(code: MessageCode): void;
  clearMessage(): void;
  /** Resolves to the result of `task`; if `task` rejects, shows `code` and resolves to `null`. */
  reportFailure<Result>(code: MessageCode, task: Promise<Result>): Promise<Result | null>;
}

export type MessageStore = StoreApi<MessageState>;

export function createMessageStore(): MessageStore {
  return createStore<MessageState>((set, get) => ({
    message: null,
    showMessage: (code) => set({ message: { code } }),
    clearMessage: () => set({ message: null }),
    reportFailure: (code, task) =>
      task.catch((error: unknown) => {
        console.warn(code, error);
        get().showMessage(code);
        return null;
      }),
  }));
}
