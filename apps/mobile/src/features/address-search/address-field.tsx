import { MAX_ADDRESS_LENGTH, type GeocodeResult } from '@fleet/contract/geocoding';
import type { StopKind } from '@fleet/domain/trip-stops';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { useIsTextLarge } from '../../ui/font-scale';
import { Icon } from '../../ui/icon';
import { TextField, type TextInputHandle } from '../../ui/text-field';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { STOP_ICONS, STOP_LABELS } from '../trips/trip-labels';
import { useAddressSearch } from './address-hooks';
import { AddressSuggestions } from './address-suggestions';
import { chooseResult, findPin } from './stop';
import { useAutomaticPin } from './use-automatic-pin';
import type { StopEditor } from './use-stop-editor';

const APPROXIMATE_PIN_TITLES = {
  street: 'The pin is only near this address',
  locality: 'The pin is at the town centre',
};

/** With large text an address wraps, because one line would hide its house number. */
const LARGE_TEXT_INPUT_PROPS = { multiline: true, submitBehavior: 'blurAndSubmit', enterKeyHint: 'done' } as const;

interface AddressFieldProps {
  ref?: Ref<TextInputHandle | null>;
  kind: StopKind;
  editor: StopEditor;
  error?: string;
  onChoose?: (result: GeocodeResult) => void;
}

export function AddressField({ ref, kind, editor, error, onChoose }: AddressFieldProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const stop = editor.stops[kind];
  const pin = findPin(stop);
  const hasText = stop.address.trim() !== '';
  const isSearching = editor.searchedKind === kind;
  const search = useAddressSearch(stop.address, isSearching || (hasText && !pin));
  const results = (hasText && search.isCurrent && search.query.data) || [];
  const hasChosenPin = pin !== undefined && !pin.isAutomatic;
  const returnKeyResult = isSearching && !hasChosenPin ? results[0] : undefined;
  useAutomaticPin(stop, results, (pinnedStop) => editor.changeStop(kind, pinnedStop));

  function chooseSuggestion(result: GeocodeResult): void {
    editor.changeStop(kind, chooseResult(stop.address, result));
    editor.clearMode();
    onChoose?.(result);
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={STOP_LABELS[kind]}
        placeholder="Search an address"
        {...(isTextLarge ? LARGE_TEXT_INPUT_PROPS : { icon: STOP_ICONS[kind] })}
        value={stop.address}
        error={error}
        maxLength={MAX_ADDRESS_LENGTH}
        autoCorrect={false}
        autoComplete="off"
        onFocus={() => editor.startSearch(kind)}
        onChangeText={(text) => {
          editor.changeStop(kind, { ...stop, address: text.replaceAll('\n', ' ') });
          editor.startSearch(kind);
        }}
        {...(returnKeyResult && { onSubmitEditing: () => chooseSuggestion(returnKeyResult) })}
        trailing={
          pin?.precision === 'address' && (
            <Touchable aria-label="Adjust pin" onPress={() => editor.startPinning(kind)} style={styles.pinButton}>
              <Icon icon={CircleCheck} color="success" />
            </Touchable>
          )
        }
      />
      {isSearching && (
        <AddressSuggestions
          search={search}
          hasText={hasText}
          onChoose={chooseSuggestion}
          onPlacePin={() => editor.startPinning(kind)}
        />
      )}
      {!isSearching && pin && pin.precision !== 'address' && (
        <Banner
          tone="warning"
          title={APPROXIMATE_PIN_TITLES[pin.precision]}
          action={{ label: 'Adjust', accessibilityLabel: 'Adjust pin', onPress: () => editor.startPinning(kind) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  pinButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.md,
  },
});
