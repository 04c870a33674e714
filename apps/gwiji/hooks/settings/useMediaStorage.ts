import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { logFailure } from '../../lib/errors';
import { useSession } from '../app/useSession';
import { useAsyncAction } from '../common/useAsyncAction';

/** `usedBytes` is null until the downloaded media has been measured. */
export function useMediaStorage() {
  const { mediaCache } = useSession();
  const [usedBytes, setUsedBytes] = useState<number | null>(null);

  const measureUsage = useCallback(() => {
    mediaCache.getUsedBytes().then(setUsedBytes, logFailure('Measuring the media cache'));
  }, [mediaCache]);
  useFocusEffect(measureUsage);

  return { usedBytes, clearing: useAsyncAction(() => mediaCache.clearFiles().finally(measureUsage)) };
}
