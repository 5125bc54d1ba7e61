import { partition } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { matchesSearch } from '../format/text';
import { Chip } from './chip';
import { NoResultsState } from './empty-state';
import { PickerField, type FieldProps } from './field';
import { Icon, type IconComponent } from './icon';
import { ListRow } from './list-row';
import { LiveList } from './live-list';
import { Sheet } from './sheet';
import { SearchField } from './text-field';
import { spacing } from './tokens';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface SelectProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Options whose label starts with `query` come first. */
function searchOptions<Value>(options: readonly SelectOption<Value>[], query: string): SelectOption<Value>[] {
  const matches = options.filter(({ label, description }) => matchesSearch(query, [label, description]));
  return partition(matches, ({ label }) => label.toLowerCase().startsWith(query.toLowerCase())).flat();
}

/** A list of options that closes on a choice. A long list gets a search field. */
export function SelectSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: SelectProps<Value> & { title: string; onClose: () => void }): ReactElement {
  const [query, setQuery] = useState('');

  function renderOption(option: SelectOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={String(option.value)}
        leading={option.leading}
        title={option.label}
        subtitle={option.description}
        isSelected={isSelected}
        hasDivider={false}
        trailing={isSelected && <Icon icon={Check} color="info" />}
        onPress={() => {
          onChange(option.value);
          onClose();
        }}
      />
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} layout="flush" width={400} onClose={onClose}>
        {options.map(renderOption)}
      </Sheet>
    );
  }
  return (
    <Sheet title={title} layout="list" onClose={onClose}>
      <View style={styles.search}>
        <SearchField label="Search" value={query} onChangeText={setQuery} />
      </View>
      <LiveList
        data={searchOptions(options, query)}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<NoResultsState onClear={() => setQuery('')} />}
      />
    </Sheet>
  );
}

export interface SelectFieldProps<Value> extends FieldProps, SelectProps<Value> {
  icon?: IconComponent;
  placeholder?: string;
  isDisabled?: boolean;
}

export function SelectField<Value>({ options, value, onChange, ...fieldProps }: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={selectedOption?.label}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface FilterChipProps<Value> extends SelectProps<Value | undefined> {
  label: string;
  /** Label of the option that removes the filter, for example "All drivers". */
  allLabel: string;
}

/** A chip that shows `label` while the filter is off, and the chosen option while it is on. */
export function FilterChip<Value>({ label, allLabel, options, value, onChange }: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        hasMenu
        label={selectedOption?.label ?? label}
        accessibilityLabel={`${label}: ${selectedOption?.label ?? allLabel}`}
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={label}
          options={[{ value: undefined, label: allLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
});
