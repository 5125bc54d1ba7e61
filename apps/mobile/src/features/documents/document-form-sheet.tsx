import type { DocumentOwnerType } from '@fleet/contract/documents';
import type { DocumentType } from '@fleet/domain/document-expiry';
import { useStore } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { useFormat } from '../../format/use-format';
import { usePlatform } from '../../platform/platform-context';
import { FieldRow } from '../../ui/field-row';
import { findFieldError, useAppForm } from '../../ui/form';
import { FormSheet } from '../forms/form-sheet';
import { useFormRequest } from '../forms/use-form-request';
import { documentDraftSchema, isLocalFile, type DocumentDraft, type DocumentFormValues } from './document-draft';
import { useOwnerDocumentsQuery } from './document-hooks';
import { DOCUMENT_TYPE_OPTIONS, formatFullDate } from './document-labels';
import { FileListField } from './file-list-field';
import { OwnerField } from './owner-field';

const DEFAULT_TYPE_BY_OWNER_TYPE: Record<DocumentOwnerType, DocumentType> = {
  driver: 'driver_license',
  vehicle: 'insurance',
};

interface DocumentFormSheetProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** Without an `ownerId`, the form asks for the owner. */
  initialValues: Partial<DocumentFormValues>;
  /** The type of the approved document that is being edited. Saving it with that type replaces nothing. */
  approvedType?: DocumentType;
  worksOffline?: boolean;
  /** Takes over the picked files, and closes the sheet. */
  onSave: (draft: DocumentDraft) => Promise<void>;
  onClose: () => void;
}

function buildDefaultValues({ ownerType = 'driver', ...values }: Partial<DocumentFormValues>): DocumentFormValues {
  const type = DEFAULT_TYPE_BY_OWNER_TYPE[ownerType];
  return { ownerType, ownerId: '', type, number: '', issuedOn: '', expiresOn: '', files: [], ...values };
}

/** Names the current document that saving would replace. */
function useReplacementHint(ownerId: string, type: DocumentType): string | undefined {
  const { data: documents } = useOwnerDocumentsQuery(ownerId);
  const current = documents?.find((document) => document.type === type && document.approvalStatus === 'current');
  if (!current || type === 'other') return undefined;
  return `Replaces No. ${current.number}, valid until ${formatFullDate(current.expiresOn)}.`;
}

export function DocumentFormSheet({
  initialValues,
  approvedType,
  onSave,
  onClose,
  ...sheetProps
}: DocumentFormSheetProps): ReactElement {
  const { today } = useFormat();
  const { files: localFiles } = usePlatform();
  const { formOptions, error } = useFormRequest({ schema: documentDraftSchema, send: onSave });
  // Fixed at mount: a refetch renews the file links, which is not an edit.
  const [defaultValues] = useState(buildDefaultValues(initialValues));
  const form = useAppForm({ ...formOptions, defaultValues });
  const { ownerType, ownerId, type, files } = useStore(form.store, (state) => state.values);
  const replacementHint = useReplacementHint(ownerId, type);
  const typeOptions = DOCUMENT_TYPE_OPTIONS.filter(({ value }) => ownerType === 'driver' || value !== 'driver_license');

  function discardDraft(): void {
    for (const { path } of files.filter(isLocalFile)) void localFiles.remove(path);
    onClose();
  }

  return (
    <FormSheet {...sheetProps} form={form} error={error} onClose={discardDraft}>
      {defaultValues.ownerId === '' && (
        <form.Field name="ownerId">
          {(field) => (
            <OwnerField
              ownerId={field.state.value}
              error={findFieldError(field.state.meta.errors)}
              onChange={(owner) => {
                if (owner.ownerType !== ownerType)
                  form.setFieldValue('type', DEFAULT_TYPE_BY_OWNER_TYPE[owner.ownerType]);
                form.setFieldValue('ownerType', owner.ownerType);
                field.handleChange(owner.ownerId);
              }}
            />
          )}
        </form.Field>
      )}
      <form.AppField name="type">
        {(field) => (
          <field.SelectField
            label="Type"
            options={typeOptions}
            hint={type === approvedType ? undefined : replacementHint}
          />
        )}
      </form.AppField>
      <form.AppField name="number">
        {(field) => <field.TextField label="Number" autoCapitalize="characters" autoCorrect={false} />}
      </form.AppField>
      <FieldRow>
        <form.AppField name="issuedOn">
          {(field) => (
            <field.DateField label="Issue date" placeholder="Optional" isClearable initialPickerValue={today} />
          )}
        </form.AppField>
        <form.AppField name="expiresOn">
          {(field) => <field.DateField label="Expiry date" initialPickerValue={today} />}
        </form.AppField>
      </FieldRow>
      <form.Field name="files">
        {(field) => (
          <FileListField
            value={field.state.value}
            error={findFieldError(field.state.meta.errors)}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
    </FormSheet>
  );
}
