import type { DocumentOwner } from '@fleet/contract/documents';
import { DOCUMENT_TYPE_LABELS, type DocumentType } from '@fleet/domain/document-expiry';
import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useFormat } from '../../format/use-format';
import { usePlatform } from '../../platform/platform-context';
import { FieldRow } from '../../ui/field-row';
import { findFieldError, useAppForm } from '../../ui/form';
import { FormSheet } from '../forms/form-sheet';
import { useFormRequest } from '../forms/use-form-request';
import {
  DEFAULT_TYPE_BY_OWNER_TYPE,
  documentFormSchema,
  getDefaultValues,
  isLocalFile,
  type DocumentDraft,
  type DocumentFormOutput,
} from './document-draft';
import { useOwnerDocumentsQuery } from './document-hooks';
import { DOCUMENT_TYPE_OPTIONS, formatFullDate } from './document-labels';
import { FileListField } from './file-list-field';
import { OwnerField } from './owner-field';
import { useDocumentDraftStorage } from './use-document-draft-storage';

interface DocumentFormSheetProps {
  draft: DocumentDraft;
  subtitle?: string;
  submitLabel: string;
  worksOffline?: boolean;
  /** Takes ownership of the picked files. The sheet closes when it resolves. */
  onSave: (output: DocumentFormOutput) => Promise<void>;
  onClose: () => void;
}

export function DocumentFormSheet({ draft, onSave, onClose, ...sheetProps }: DocumentFormSheetProps): ReactElement {
  const { today } = useFormat();
  const { files: localFiles } = usePlatform();
  const { saveDraft, deleteDraft } = useDocumentDraftStorage();

  function closeSheet(): void {
    deleteDraft();
    onClose();
  }

  const { formOptions, error } = useFormRequest({
    schema: documentFormSchema,
    send: (output) => onSave(output).then(closeSheet),
  });
  const form = useAppForm({
    ...formOptions,
    defaultValues: draft.values ?? getDefaultValues(draft),
    listeners: {
      onMount: ({ formApi }) => saveDraft({ ...draft, values: formApi.state.values }),
      onChange: ({ formApi }) => saveDraft({ ...draft, values: formApi.state.values }),
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const replacementHint = useReplacementHint(draft, values.ownerId, values.type);
  const typeOptions = DOCUMENT_TYPE_OPTIONS.filter(
    ({ value }) => values.ownerType === 'driver' || value !== 'driver_license',
  );

  function discardDraft(): void {
    for (const { path } of values.files.filter(isLocalFile)) void localFiles.remove(path);
    closeSheet();
  }

  function setOwner({ ownerType, ownerId }: DocumentOwner): void {
    if (ownerType !== values.ownerType) form.setFieldValue('type', DEFAULT_TYPE_BY_OWNER_TYPE[ownerType]);
    form.setFieldValue('ownerType', ownerType);
    form.setFieldValue('ownerId', ownerId);
  }

  return (
    <FormSheet
      {...sheetProps}
      title={getTitle(draft)}
      form={form}
      isRestored={draft.values !== undefined}
      error={error}
      onClose={discardDraft}
    >
      {draft.action === 'add' && !draft.owner && (
        <form.Field name="ownerId">
          {({ state }) => (
            <OwnerField ownerId={state.value} error={findFieldError(state.meta.errors)} onChange={setOwner} />
          )}
        </form.Field>
      )}
      <form.Field name="files">
        {({ state, handleChange }) => (
          <FileListField value={state.value} error={findFieldError(state.meta.errors)} onChange={handleChange} />
        )}
      </form.Field>
      {draft.action !== 'renew' && (
        <form.AppField name="type">{(field) => <field.SelectField label="Type" options={typeOptions} />}</form.AppField>
      )}
      <form.AppField name="number">
        {(field) => (
          <field.TextField label="Number" hint={replacementHint} autoCapitalize="characters" autoCorrect={false} />
        )}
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
    </FormSheet>
  );
}

function getTitle(draft: DocumentDraft): string {
  if (draft.action === 'add') return 'Add a document';
  if (draft.action === 'edit') return 'Edit document';
  const { type } = draft.document;
  return type === 'other' ? 'Renew document' : `Renew ${DOCUMENT_TYPE_LABELS[type].toLowerCase()}`;
}

/** Names the current document that saving would replace. */
function useReplacementHint(draft: DocumentDraft, ownerId: string, type: DocumentType): string | undefined {
  const { data: documents } = useOwnerDocumentsQuery(ownerId);
  const current = documents?.find((document) => document.type === type && document.approvalStatus === 'current');
  const keepsApprovedType =
    draft.action === 'edit' && draft.document.approvalStatus !== 'pending' && draft.document.type === type;
  if (!current || type === 'other' || keepsApprovedType) return undefined;
  return `Replaces No. ${current.number}, valid until ${formatFullDate(current.expiresOn)}.`;
}
