import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useEffectEvent } from 'react';

/** While this AsyncStorage entry exists, every map reports that it failed to load. */
const FAILURE_KEY = 'fuaye.dev.mapFailure';

export function useFakeMapFailure(onLoadError: (() => void) | undefined): void {
  const reportError = useEffectEvent(() => onLoadError?.());
  useEffect(() => {
    void AsyncStorage.getItem(FAILURE_KEY).then((value) => value && reportError());
  }, []);
}
