import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/layout.constants';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useImageUpload, type ImageKind } from '../../hooks/useImageUpload';
import { useIsOffline } from '../../hooks/useIsOffline';
import { hasStatus } from '../../services/api/errors';
import { Button } from '../Button';
import { RemoteImage } from '../RemoteImage';
import { FormField, type FieldProps } from './FormField';
import { UploadProgress } from './UploadProgress';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

export const IMAGE_PREVIEW_HEIGHTS = { logo: 72, photo: 150 } as const;

interface ImageFieldProps extends FieldProps {
  kind: ImageKind;
  /** The URL of the uploaded image. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** Previews what is shown without an image, at `IMAGE_PREVIEW_HEIGHTS[kind]`. */
  fallback?: ReactNode;
}

/** Uploads as soon as an image is picked. Its form must wait for `useIsUploadingImage`. */
export function ImageField({
  kind,
  value,
  onChange,
  fallback,
  error,
  ...fieldProps
}: ImageFieldProps) {
  const { t } = useTranslation(['trucks', 'common', 'errors']);
  const { imagePicker, crashReporter } = useDependencies();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const upload = useImageUpload(kind, onChange);
  const [pickError, setPickError] = useState<string>();

  const { label } = fieldProps;
  const previewUrl = (upload.error ? null : upload.image?.uri) ?? value;
  const retryableImage =
    upload.error && !hasStatus(upload.error, 400) ? upload.image : undefined;

  function getUploadErrorMessage() {
    if (!upload.error) {
      return undefined;
    }
    const reason = getErrorMessage(upload.error);
    // A refusal's own text already names the photo.
    return retryableImage ? t('image.uploadFailed', { reason }) : reason;
  }

  async function handlePick() {
    setPickError(undefined);
    try {
      const image = await imagePicker.pickImage();
      if ((image?.sizeBytes ?? 0) > MAX_FILE_BYTES) {
        setPickError(t('errors:codes.image_too_large'));
      } else if (image) {
        upload.startUpload(image);
      }
    } catch (pickerError) {
      crashReporter.reportError(pickerError);
      setPickError(t('image.pickFailed'));
    }
  }

  function handleRemove() {
    setPickError(undefined);
    upload.resetUpload();
    onChange(null);
  }

  const buttons = (
    <View style={styles.buttons}>
      <Button
        label={t(value ? 'image.change' : 'image.choose')}
        accessibilityLabel={t(
          value ? 'image.changeLabel' : 'image.chooseLabel',
          { label },
        )}
        icon={faImage}
        variant="secondary"
        isCompact
        isDisabled={isOffline}
        onPress={() => void handlePick()}
      />
      {retryableImage && (
        <Button
          label={t('common:actions.retry')}
          variant="plain"
          isCompact
          isDisabled={isOffline}
          onPress={() => upload.startUpload(retryableImage)}
        />
      )}
      {value !== null && (
        <Button
          label={t('common:actions.remove')}
          accessibilityLabel={t('image.removeLabel', { label })}
          variant="plain"
          isCompact
          onPress={handleRemove}
        />
      )}
    </View>
  );

  return (
    <FormField
      {...fieldProps}
      error={pickError ?? getUploadErrorMessage() ?? error}
    >
      <View style={kind === 'logo' ? styles.row : styles.column}>
        {(previewUrl !== null || fallback !== undefined) && (
          <View aria-hidden style={[styles.preview, styles[kind]]}>
            <RemoteImage url={previewUrl} fallback={fallback} />
          </View>
        )}
        <View style={styles.controls}>
          {upload.isUploading ? (
            <UploadProgress
              progress={upload.progress}
              onCancel={upload.resetUpload}
            />
          ) : (
            buttons
          )}
        </View>
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { gap: SPACING.sm },
  preview: { borderRadius: RADII.logo, overflow: 'hidden' },
  logo: { height: IMAGE_PREVIEW_HEIGHTS.logo, aspectRatio: 1 },
  photo: { height: IMAGE_PREVIEW_HEIGHTS.photo },
  controls: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
