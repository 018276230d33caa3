import { transformSync } from '@babel/core';
import assert from 'node:assert/strict';
import { test } from 'node:test';

const HOOK_SOURCE = `
  import { useDerivedValue } from 'react-native-reanimated';
  export function useDoubled(values) {
    const doubled = useDerivedValue(() => values.get().map((value) => value * 2));
    return { doubled };
  }
`;

// Neither Jest nor the preview has a UI thread, on which an outlined callback would throw.
test('React Compiler leaves a worklet’s inner callback in the code that the UI thread runs', () => {
  const code = transformSync(HOOK_SOURCE, { filename: __filename })?.code ?? '';

  assert.match(code, /react\/compiler-runtime/);
  assert.match(code, /code:\s*"[^"]*value\*2/);
});
