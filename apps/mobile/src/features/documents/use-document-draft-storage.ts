import { readJsonColumn } from '../../database/json-row';
import { saveOrShowError } from '../../driver/save-or-show-error';
import { usePlatform } from '../../platform/platform-context';
import { useAccount } from '../../session/session-hooks';
import type { DocumentDraft } from './document-draft';

interface DocumentDraftStorage {
  findDraft: () => DocumentDraft | undefined;
  saveDraft: (draft: DocumentDraft) => void;
  deleteDraft: () => void;
}

/** Stores the signed-in user's open document form, because Android can kill the app while the camera is open. */
export function useDocumentDraftStorage(): DocumentDraftStorage {
  const { database } = usePlatform();
  const userId = useAccount().user.id;

  return {
    findDraft() {
      const [row] = database.query('SELECT json FROM document_drafts WHERE owner_id = ?', [userId]);
      return row ? readJsonColumn<DocumentDraft>(row) : undefined;
    },

    saveDraft(draft) {
      const sql = 'REPLACE INTO document_drafts (owner_id, json) VALUES (?, ?)';
      saveOrShowError(() => database.query(sql, [userId, JSON.stringify(draft)]));
    },

    deleteDraft() {
      saveOrShowError(() => database.query('DELETE FROM document_drafts WHERE owner_id = ?', [userId]));
    },
  };
}
