import { useRef } from 'react';

/**
 * Returns a function that runs `save` until it succeeds once, and then passes its result to
 * `onSaved`. A result of false or null is a failure.
 */
export function useSubmit<Result = true>(onSaved: (result: Result) => void) {
  const isSubmitted = useRef(false);
  return async function submit(save: () => Promise<Result | false | null>) {
    if (isSubmitted.current) {
      return;
    }
    isSubmitted.current = true;
    const result = await save();
    if (result) {
      onSaved(result);
    } else {
      isSubmitted.current = false;
    }
  };
}
