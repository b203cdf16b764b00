import type { Result } from '@domain/result';

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  sources: readonly PhotoSource[];
  /** The photo, scaled down. `base64` is null if the customer chose none. */
  pick(
    source: PhotoSource,
  ): Promise<
    Result<{ base64: string | null }, 'photo_unavailable' | 'invalid_photo'>
  >;
}
