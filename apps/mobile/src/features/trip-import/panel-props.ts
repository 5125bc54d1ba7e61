import { useEffect } from 'react';

export interface ImportPanelProps {
  /** Asks first when the panel has reported unsaved changes. */
  onClose: () => void;
  onDirtyChange: (isDirty: boolean) => void;
}

export function useReportDirtyState(isDirty: boolean, onDirtyChange: ImportPanelProps['onDirtyChange']): void {
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);
}
