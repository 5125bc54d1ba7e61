import { MAX_DOCUMENT_FILE_COUNT } from '@fleet/contract/documents';
import { MAX_UPLOAD_BYTES } from '@fleet/contract/uploads';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import type { PickFailureReason, PickResult } from '../../platform/files';
import { usePlatform } from '../../platform/platform-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Row } from '../../ui/stack';
import { isLocalFile, type DraftFile } from './document-draft';
import { FileGrid } from './file-grid';

type Failure = PickFailureReason | 'too_large';

const FAILURE_TEXTS: Record<Failure, { title: string; message: string }> = {
  permission_denied: { title: 'Camera access is off', message: 'You can choose a photo from the gallery instead.' },
  camera_unavailable: {
    title: "The camera isn't available",
    message: 'You can choose a photo from the gallery instead.',
  },
  too_large: {
    title: 'That file is larger than 10 MB',
    message: 'Choose a smaller file, or take a photo of the document.',
  },
  unknown: { title: "That file couldn't be added", message: 'Try again, or choose another file.' },
};

interface FileListFieldProps {
  value: DraftFile[];
  error: string | undefined;
  onChange: (update: (files: DraftFile[]) => DraftFile[]) => void;
}

export function FileListField({ value, error, onChange }: FileListFieldProps): ReactElement {
  const { imagePicker, filePicker, files: localFiles, links } = usePlatform();
  const [failure, setFailure] = useState<Failure>();

  const sources = [
    { label: 'Camera', icon: Camera, pick: () => imagePicker.pickImage('camera') },
    { label: 'Gallery', icon: Images, pick: () => imagePicker.pickImage('gallery') },
    { label: 'PDF', icon: FileUp, pick: () => filePicker.pickFile(['application/pdf']) },
  ];
  const settingsAction = { label: 'Open settings', onPress: () => void links.openSettings() };

  function addFile(result: PickResult): void {
    setFailure(result.status === 'failed' ? result.reason : undefined);
    if (result.status !== 'picked') return;
    if (result.file.sizeBytes > MAX_UPLOAD_BYTES) {
      setFailure('too_large');
      void localFiles.remove(result.file.path);
      return;
    }
    onChange((files) => [...files, result.file]);
  }

  function removeFile(removedFile: DraftFile): void {
    onChange((files) => files.filter((file) => file !== removedFile));
    if (isLocalFile(removedFile)) void localFiles.remove(removedFile.path);
  }

  return (
    <Field label="Photos or PDFs" error={error}>
      {value.length > 0 && <FileGrid files={value} onRemove={removeFile} />}
      <Row gap="sm" isWrapping>
        {sources.map(({ label, icon, pick }) => (
          <Button
            key={label}
            variant="secondary"
            icon={icon}
            label={label}
            isDisabled={value.length >= MAX_DOCUMENT_FILE_COUNT}
            onPress={() => void pick().then(addFile)}
            style={{ flexGrow: 1, paddingHorizontal: 12 }}
          />
        ))}
      </Row>
      {failure && (
        <Banner
          tone="warning"
          {...FAILURE_TEXTS[failure]}
          action={failure === 'permission_denied' ? settingsAction : undefined}
        />
      )}
    </Field>
  );
}
