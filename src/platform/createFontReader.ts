import { Asset } from 'expo-asset';
import { fallbackFontAssets } from '../theme/fallbackFontAssets';
import { fontAssets } from '../theme/fontAssets';
import type { AppDependencies } from '../types';

export function createFontReader(readUri: (uri: string) => Promise<Uint8Array>): AppDependencies['readFont'] {
  return async (fontFamily) => {
    const moduleIds: Record<string, number> = { ...fontAssets, ...fallbackFontAssets };
    const moduleId = moduleIds[fontFamily];
    if (moduleId === undefined) throw new RangeError(`fontFamily ${fontFamily} is not bundled`);
    const asset = await Asset.fromModule(moduleId).downloadAsync();
    return readUri(asset.localUri ?? asset.uri);
  };
}
