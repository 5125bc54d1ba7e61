import {
  importFieldSchema,
  MULTI_COLUMN_FIELDS,
  type ColumnMapping,
  type ImportField,
  type ImportPreview,
} from '@fleet/contract/trip-imports';
import { isEqual, mapValues } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../realtime/use-is-online';
import { Button } from '../../ui/button';
import { FooterBar } from '../../ui/footer-bar';
import { FormScrollView } from '../../ui/form-scroll-view';
import { PanelHeader } from '../../ui/panel-header';
import { SelectField, type SelectOption } from '../../ui/select-field';
import { IMPORT_FIELD_LABELS } from './import-labels';
import { useReportDirtyState, type ImportPanelProps } from './panel-props';

const FIELD_OPTIONS: SelectOption<ImportField | null>[] = [
  { value: null, label: 'Not imported' },
  ...importFieldSchema.options.map((value) => ({ value, label: IMPORT_FIELD_LABELS[value] })),
];

interface ColumnsPanelProps extends ImportPanelProps {
  columns: ImportPreview['columns'];
  onApply: (mapping: ColumnMapping) => void;
}

export function ColumnsPanel({ columns, onApply, onClose, onDirtyChange }: ColumnsPanelProps): ReactElement {
  const isOnline = useIsOnline();
  const initialMapping = Object.fromEntries(columns.map(({ name, field }) => [name, field]));
  const [mapping, setMapping] = useState<ColumnMapping>(initialMapping);
  useReportDirtyState(!isEqual(mapping, initialMapping), onDirtyChange);

  function changeField(name: string, newField: ImportField | null): void {
    const isShared = newField === null || MULTI_COLUMN_FIELDS.includes(newField);
    const otherColumns = mapValues(mapping, (field) => (field === newField && !isShared ? null : field));
    setMapping({ ...otherColumns, [name]: newField });
  }

  return (
    <>
      <PanelHeader
        title="Columns"
        subtitle="Several columns can form one address. Your choices are remembered."
        onClose={onClose}
      />
      <FormScrollView>
        {columns.map(({ name, example }) => (
          <SelectField
            key={name}
            label={name}
            hint={example ? `For example: ${example}` : 'Empty in every row'}
            options={FIELD_OPTIONS}
            value={mapping[name]}
            onChange={(field) => changeField(name, field)}
          />
        ))}
      </FormScrollView>
      <FooterBar>
        <Button label="Apply" isDisabled={!isOnline} onPress={() => onApply(mapping)} style={styles.button} />
      </FooterBar>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
