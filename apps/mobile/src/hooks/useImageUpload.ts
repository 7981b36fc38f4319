import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useServices } from '../contexts/ServicesContext';
import type { Schemas } from '../types/api.types';
import type { PickedImage } from '../types/device.types';

const MUTATION_KEY = ['imageUpload'];

export type ImageKind = Schemas['ImageKind'];

/** Uploads a picked image. Unmounting cancels the upload. */
export function useImageUpload(
  kind: ImageKind,
  onUploaded: (url: string) => void,
) {
  const { api } = useServices();
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(null);

  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (image: PickedImage) => {
      const body = new FormData();
      body.append('id', createUuid());
      body.append('kind', kind);
      image.appendTo(body, 'file');
      abortController.current = new AbortController();
      setProgress(0);
      return api.post('/images', {
        body,
        signal: abortController.current.signal,
        onUploadProgress: setProgress,
      });
    },
    onSuccess: ({ url }) => onUploaded(url),
  });

  useEffect(() => () => abortController.current?.abort(), []);

  function resetUpload(): void {
    abortController.current?.abort();
    mutation.reset();
  }

  return {
    /** The image of the running, failed or last finished upload. */
    image: mutation.variables,
    isUploading: mutation.isPending,
    /** From 0 to 1. */
    progress,
    error: mutation.error,
    startUpload: mutation.mutate,
    resetUpload,
  };
}

/** A form passes this as `isSubmitDisabled`, or it would be saved without its image. */
export function useIsUploadingImage(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
