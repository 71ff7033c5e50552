import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import type { Draft } from '../../application/draft';
import { useLocalPhotoSource, useUploadFraction } from '../../application/photos';
import { PhotoField } from '../../components/logs/PhotoField';

export function DraftPhoto({ isPosting }: Readonly<{ isPosting: boolean }>): ReactElement | null {
  const { control, setValue } = useFormContext<Draft>();
  const source = useLocalPhotoSource(useWatch({ control, name: 'photo' }));
  const { field } = useController({ control, name: 'photoDescription' });
  const uploadFraction = useUploadFraction();

  function removePhoto(): void {
    setValue('photo', null, { shouldDirty: true });
    setValue('photoDescription', '');
  }

  return (
    source && (
      <PhotoField
        source={source}
        description={field.value}
        uploadFraction={isPosting ? uploadFraction : null}
        onChangeDescription={field.onChange}
        onRemove={removePhoto}
      />
    )
  );
}
