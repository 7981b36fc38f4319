import { faNewspaper } from '@fortawesome/free-solid-svg-icons/faNewspaper';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../components/form/FormScreen';
import { ImageField } from '../components/form/ImageField';
import { TextField } from '../components/form/TextField';
import { useForm } from '../components/form/useForm';
import { GroupedRow } from '../components/GroupedRow';
import { Notice } from '../components/Notice';
import { RowGroup } from '../components/RowGroup';
import { SelectedTruckHeading } from '../components/SelectedTruckHeading';
import { Type } from '../domain/typebox';
import { useEnsureTermsAccepted } from '../hooks/useEnsureTermsAccepted';
import { useIsUploadingImage } from '../hooks/useImageUpload';
import { useSaveNewsPost } from '../hooks/useOwnedNews';
import { useOwnedTruck } from '../hooks/useOwnedTrucks';
import { useToast } from '../hooks/useToast';
import type { RootStackScreenProps } from '../types/navigation.types';

const MAX_BODY_LENGTH = 1000;

const postSchema = Type.Object({
  body: Type.String({ minLength: 1, maxLength: MAX_BODY_LENGTH }),
});

export function PostNewsScreen({
  route,
  navigation,
}: RootStackScreenProps<'PostNews'>) {
  const { truckId, post } = route.params;
  const { t } = useTranslation('news');
  const truck = useOwnedTruck(truckId).data;
  const { showToast } = useToast();
  const ensureTermsAccepted = useEnsureTermsAccepted();
  const isUploadingImage = useIsUploadingImage();
  const savePost = useSaveNewsPost(truckId, post?.id);

  // Replaces this screen when the list is not below it.
  const showPosts = () => navigation.popTo('TruckNews', { truckId });

  const form = useForm({
    schema: postSchema,
    initialValues: { body: post?.body ?? '', imageUrl: post?.imageUrl ?? null },
    onSubmit: async values =>
      (await ensureTermsAccepted()) && savePost.mutateAsync(values),
    onSaved: () => {
      showToast(t(post ? 'form.saved' : 'form.published'));
      showPosts();
    },
  });

  return (
    <FormScreen
      form={form}
      submitLabel={post ? undefined : t('form.publish')}
      isSubmitDisabled={isUploadingImage}
    >
      <SelectedTruckHeading truckId={truckId} />
      {truck && truck.status !== 'published' && (
        <Notice message={t('form.unpublished', { name: truck.name })} />
      )}
      <TextField
        {...form.bindField('body')}
        label={t('form.body')}
        placeholder={
          truck ? t('form.bodyPlaceholder', { name: truck.name }) : undefined
        }
        characterLimit={MAX_BODY_LENGTH}
        multiline
      />
      <ImageField
        {...form.bindField('imageUrl')}
        kind="photo"
        label={t('form.image')}
        isOptional
      />
      {!post && (
        <RowGroup>
          <GroupedRow
            label={t('form.earlierPosts')}
            icon={faNewspaper}
            accent="purple"
            onPress={showPosts}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
