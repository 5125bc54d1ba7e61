import {
  importFieldSchema,
  MULTI_COLUMN_FIELDS,
  type ColumnMapping,
  type ImportField,
  type ImportPreview,
} from '@fleet/contract/trip-imports';
import { isEqual, mapValues } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsOnline } from '../../realtime/use-is-online';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { FooterBar } from '../../ui/footer-bar';
import { ListRow } from '../../ui/list-row';
import { PanelHeader } from '../../ui/panel-header';
import { SelectSheet } from '../../ui/select-field';
import { Divider } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { IMPORT_FIELD_LABELS } from './import-labels';
import { useReportDirtyState, type ImportPanelProps } from './panel-props';

function getFieldLabel(field: ImportField | null): string {
  return field ? IMPORT_FIELD_LABELS[field] : 'Not imported';
}

const FIELD_OPTIONS = [null, ...importFieldSchema.options].map((value) => ({ value, label: getFieldLabel(value) }));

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
      <PanelHeader title="Columns" subtitle="What each one is imported as" onClose={onClose} />
      <Divider />
      <ScrollView>
        {columns.map(({ name, example }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={example || 'Empty in every row'}
            trailing={
              <FieldChip
                columnName={name}
                field={mapping[name] ?? null}
                onChange={(field) => changeField(name, field)}
              />
            }
          />
        ))}
        <Text variant="secondary" color="textMuted" style={styles.note}>
          Several columns can form one address. Your choices are remembered.
        </Text>
      </ScrollView>
      <FooterBar>
        <Button label="Apply" isDisabled={!isOnline} onPress={() => onApply(mapping)} style={styles.button} />
      </FooterBar>
    </>
  );
}

interface FieldChipProps {
  columnName: string;
  field: ImportField | null;
  onChange: (field: ImportField | null) => void;
}

function FieldChip({ columnName, field, onChange }: FieldChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = getFieldLabel(field);
  return (
    <>
      <Chip
        hasMenu
        label={label}
        accessibilityLabel={`${columnName}: ${label}`}
        isSelected={field !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={columnName}
          options={FIELD_OPTIONS}
          value={field}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { padding: spacing.xl }, button: { flex: 1 } });
