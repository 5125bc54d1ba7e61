import { MAX_DOCUMENT_FILE_COUNT } from '@fleet/contract/documents';
import { MAX_UPLOAD_BYTES } from '@fleet/contract/uploads';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import type { PickResult } from '../../platform/files';
import { usePlatform } from '../../platform/platform-context';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Row } from '../../ui/stack';
import { spacing } from '../../ui/tokens';
import { PickFailureBanner, type PickFailure } from '../file-picking/pick-failure-banner';
import { isLocalFile, type DraftFile } from './document-draft';
import { FileGrid } from './file-grid';

interface FileListFieldProps {
  value: DraftFile[];
  error: string | undefined;
  onChange: (update: (files: DraftFile[]) => DraftFile[]) => void;
}

export function FileListField({ value, error, onChange }: FileListFieldProps): ReactElement {
  const { imagePicker, filePicker, files: localFiles } = usePlatform();
  const [failure, setFailure] = useState<PickFailure>();

  const sources = [
    { label: 'Camera', icon: Camera, pick: () => imagePicker.pickImage('camera') },
    { label: 'Gallery', icon: Images, pick: () => imagePicker.pickImage('gallery') },
    { label: 'PDF', icon: FileUp, pick: () => filePicker.pickFile(['application/pdf']) },
  ];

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
            style={{ flexGrow: 1, paddingHorizontal: spacing.md }}
          />
        ))}
      </Row>
      {failure && <PickFailureBanner failure={failure} />}
    </Field>
  );
}
