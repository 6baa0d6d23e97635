import { useEffect, useState } from 'react';
import { useDevice } from '../../../store/services.js';

export function useIsScreenReaderEnabled() {
  const { screenReader } = useDevice();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => screenReader.subscribe(setIsEnabled), [screenReader]);
  return isEnabled;
}
