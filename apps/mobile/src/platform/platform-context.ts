import { createContext, use } from 'react';
import type { Platform } from './platform';

export const PlatformContext = createContext<Platform | undefined>(undefined);

export function usePlatform(): Platform {
  const platform = use(PlatformContext);
  if (!platform) throw new Error('usePlatform was called outside PlatformContext');
  return platform;
}
