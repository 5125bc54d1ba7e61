import { MAX_DOCUMENT_FILE_COUNT } from '@fleet/contract/documents';
import { MAX_UPLOAD_BYTES } from '@fleet/contract/uploads';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import type { PickResult } from '../../platform/files';
import { usePlatform } from '../../platform/platform-context';
import { Field } from '../../ui/field';
import { useFontScale } from '../../ui/font-scale';
import { Row } from '../../ui/stack';
import { PickFailureBanner, type PickFailure } from '../file-picking/pick-failure-banner';
import { SourceTile } from '../file-picking/source-tile';
import { isLocalFile, type DraftFile } from './document-draft';
import { FileGrid, THUMBNAIL_SIZE } from './file-grid';

const MIN_SOURCE_ROW_WIDTH = 208;

interface FileListFieldProps {
  value: DraftFile[];
  error: string | undefined;
  onChange: (update: (files: DraftFile[]) => DraftFile[]) => void;
}

export function FileListField({ value, error, onChange }: FileListFieldProps): ReactElement {
  const { imagePicker, filePicker, files: localFiles } = usePlatform();
  const [failure, setFailure] = useState<PickFailure>();
  const sourceRowStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_SOURCE_ROW_WIDTH * useFontScale(),
    minHeight: THUMBNAIL_SIZE.height,
  };

  const sources = [
    { label: 'Camera', icon: Camera, pickFile: () => imagePicker.pickImage('camera') },
    { label: 'Gallery', icon: Images, pickFile: () => imagePicker.pickImage('gallery') },
    { label: 'PDF', icon: FileUp, pickFile: () => filePicker.pickFile(['application/pdf']) },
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
      <FileGrid files={value} onRemove={removeFile}>
        {value.length < MAX_DOCUMENT_FILE_COUNT && (
          <Row gap="sm" align="stretch" style={sourceRowStyle}>
            {sources.map(({ label, icon, pickFile }) => (
              <SourceTile
                key={label}
                icon={icon}
                label={label}
                isInvalid={Boolean(error)}
                onPress={() => void pickFile().then(addFile)}
              />
            ))}
          </Row>
        )}
      </FileGrid>
      {failure && <PickFailureBanner failure={failure} />}
    </Field>
  );
}
