import type { GeocodeResult } from '@fleet/contract/geocoding';
import Building2 from 'lucide-react-native/icons/building-2';
import Crosshair from 'lucide-react-native/icons/crosshair';
import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount, joinDetails } from '../../format/text';
import { Icon, type IconComponent } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { AddressSearch } from './address-hooks';

const ICON_BY_PRECISION = { address: MapPin, street: Signpost, locality: Building2 };
const PRECISION_LABELS = { address: null, street: 'Street', locality: 'Town' };

function describeResult({ usage, precision, area }: GeocodeResult): string {
  if (!usage) return joinDetails(PRECISION_LABELS[precision], area);
  return joinDetails(usage.customerName, `used ${usage.useCount > 1 ? formatCount(usage.useCount, 'time') : 'once'}`);
}

function findStatusMessage({ query, isCurrent }: AddressSearch, hasText: boolean): string | undefined {
  if (!hasText) return undefined;
  if (query.isError) return "Can't search addresses. Place a pin instead.";
  if (query.data?.length) return undefined;
  return isCurrent ? 'No address found. Check the spelling.' : 'Searching…';
}

interface SuggestionRowProps {
  icon: IconComponent;
  label: string;
  detail?: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

function SuggestionRow({ icon, label, detail, isHighlighted, onPress }: SuggestionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      feedback="highlight"
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      <Icon icon={icon} size={17} color="textMuted" />
      <View style={styles.texts}>
        <Text maxLineCount={2}>{label}</Text>
        {detail ? (
          <Text variant="caption" color="textMuted" maxLineCount={1}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

interface AddressSuggestionsProps {
  search: AddressSearch;
  hasText: boolean;
  onChoose: (result: GeocodeResult) => void;
  onPlacePin: () => void;
}

export function AddressSuggestions({ search, hasText, onChoose, onPlacePin }: AddressSuggestionsProps): ReactElement {
  const styles = useStyles();
  const results = search.query.data ?? [];
  const statusMessage = findStatusMessage(search, hasText);

  return (
    <View style={styles.suggestions}>
      <View role="group" aria-label="Address suggestions" style={styles.list}>
        {statusMessage && (
          <View role="status" style={styles.row}>
            <Text variant="secondary" color="textMuted" style={styles.texts}>
              {statusMessage}
            </Text>
          </View>
        )}
        {results.map((result, index) => (
          <SuggestionRow
            key={`${result.label} ${result.lat} ${result.lng}`}
            icon={result.usage ? History : ICON_BY_PRECISION[result.precision]}
            label={result.label}
            detail={describeResult(result)}
            isHighlighted={hasText && index === 0}
            onPress={() => onChoose(result)}
          />
        ))}
        <SuggestionRow icon={Crosshair} label="Place a pin on the map" onPress={onPlacePin} />
      </View>
      {results.some((result) => !result.usage) && (
        <Text variant="caption" color="textMuted" align="right">
          © OpenStreetMap contributors · GeoNames
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  suggestions: { gap: spacing.xs },
  // The rows cover the list's colour except in the gaps, which become dividers.
  list: {
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.surfaceSelected },
  texts: { flex: 1 },
}));
