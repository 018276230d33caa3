import { useRef } from 'react';

/** Returns a function that runs `save` until it succeeds once, and then calls `onSaved`. */
export function useSubmit(onSaved: () => void) {
  const isSubmitted = useRef(false);
  return async function submit(save: () => Promise<boolean>) {
    if (isSubmitted.current) {
      return;
    }
    isSubmitted.current = true;
    if (await save()) {
      onSaved();
    } else {
      isSubmitted.current = false;
    }
  };
}
