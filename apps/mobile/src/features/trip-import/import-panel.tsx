import type { ReactElement } from 'react';
import { ColumnsPanel } from './columns-panel';
import { DefaultsPanel } from './defaults-panel';
import type { ImportPanelProps } from './panel-props';
import { findNextProblemRow, type ReviewedRow, type RowDecision } from './reviewed-rows';
import { RowPanel } from './row-panel';
import type { ImportDraft, PreviewChanges } from './use-import-draft';

/** A number selects the row with that row number. */
export type PanelSelection = 'columns' | 'defaults' | number;

interface SelectedPanelProps extends ImportPanelProps {
  draft: ImportDraft;
  selection: PanelSelection;
  /** Called after a panel's changes are applied, with the panel to show next. */
  onFinish: (nextSelection?: PanelSelection) => void;
}

export function ImportPanel({ draft, selection, onFinish, ...panelProps }: SelectedPanelProps): ReactElement | null {
  function applyChanges(changes: PreviewChanges): void {
    draft.refreshPreview(changes);
    onFinish();
  }

  function decideRow({ rowNumber, status }: ReviewedRow, decision: RowDecision): void {
    const rows = draft.decideRow(rowNumber, decision);
    onFinish(status === 'problem' ? findNextProblemRow(rows, rowNumber)?.rowNumber : undefined);
  }

  if (selection === 'columns') {
    const columns = draft.preview?.columns ?? [];
    return <ColumnsPanel {...panelProps} columns={columns} onApply={(mapping) => applyChanges({ mapping })} />;
  }
  if (selection === 'defaults') {
    const currentDefaults = draft.request?.defaults ?? {};
    return (
      <DefaultsPanel {...panelProps} defaults={currentDefaults} onApply={(defaults) => applyChanges({ defaults })} />
    );
  }
  const row = draft.rows.find(({ rowNumber }) => rowNumber === selection);
  return row ? (
    <RowPanel {...panelProps} key={selection} row={row} onDecide={(decision) => decideRow(row, decision)} />
  ) : null;
}
