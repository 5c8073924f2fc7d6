export type KeyHandlers = {
  /** Gets each new press, by its `KeyboardEvent.key`, and says whether it used the key. */
  onDown: (key: string) => boolean;
  onUp?: (key: string) => void;
};

/** Hears a browser's keyboard while `active`. */
export function useKeys(_active: boolean, _handlers: KeyHandlers): void {}
