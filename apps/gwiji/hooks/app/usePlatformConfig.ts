import { DEFAULT_PLATFORM_CONFIG, type PlatformConfig } from '@gwiji/domain';
import { useMemo } from 'react';
import { getPlatformConfigSource } from '../../lib/api/platformConfig';
import { useListState } from '../common/useLiveList';
import { useRuntime } from './useRuntime';

/** Returns null until the settings are known, so that no screen shows an amount from a guessed fee. */
export function usePlatformConfig(): PlatformConfig | null {
  const { services, publicQueryCache } = useRuntime();
  const { items } = useListState(publicQueryCache.getList(getPlatformConfigSource(services.firebase)));
  return useMemo(() => items && { ...DEFAULT_PLATFORM_CONFIG, ...items[0] }, [items]);
}
