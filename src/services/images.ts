import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { uploadImage, type UploadedImage } from '../api/generated';
import { i18n } from '../i18n/i18n';
import type { PhotoSource } from '../platform/photoPicker';
import { usePlatform } from '../platform/PlatformContext';
import { confirmAction } from '../store/confirmation';
import { showToast } from '../utils/toast';

const UPLOAD_TIMEOUT_MS = 90_000;

async function explainDeniedCameraPermission(): Promise<void> {
  const shouldOpenSettings = await confirmAction({
    title: i18n.t('account.photo.deniedTitle'),
    message: i18n.t('account.photo.deniedMessage'),
    confirmLabel: i18n.t('common.openSettings'),
  });
  if (shouldOpenSettings) await Linking.openSettings();
}

/** Picks, compresses and uploads a photo. The result is null when no photo was picked. */
export function useUploadImage({ isAvatar = false } = {}): UseMutationResult<
  UploadedImage | null,
  Error,
  PhotoSource
> {
  const { photoPicker } = usePlatform();
  return useMutation({
    async mutationFn(source) {
      const result = await photoPicker
        .pickPhoto(source, { isAvatar })
        .catch(() => showToast('error', i18n.t('account.photo.failed')));
      if (result?.status === 'denied') void explainDeniedCameraPermission();
      if (result?.status !== 'picked') return null;
      // React Native cannot build a Blob from bytes; axios sends an ArrayBuffer unchanged.
      const body = result.jpeg as unknown as Blob;
      return (await uploadImage({ body, timeout: UPLOAD_TIMEOUT_MS })).data;
    },
  });
}
