import { useState } from 'react';

/** Returns `[{ width, height }, onLayout]`. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const handleLayout = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });
  return [size, handleLayout];
}
