import type { TripDetail } from '@fleet/contract/trips';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../realtime/use-is-online';
import { ActionMenu } from '../../ui/action-menu';
import { Button } from '../../ui/button';
import { useIsTextLarge } from '../../ui/font-scale';
import { FooterBar } from '../../ui/footer-bar';
import { spacing } from '../../ui/tokens';
import { TripNoteSheet, type NoteEventType } from './trip-note-sheet';
import { useTripActions } from './use-trip-actions';

export function TripActionBar({ trip, isWide }: { trip: TripDetail; isWide: boolean }): ReactElement {
  const isOnline = useIsOnline();
  const buttonCount = useIsTextLarge() ? 1 : 2;
  const [noteType, setNoteType] = useState<NoteEventType>();
  const actions = useTripActions(trip, setNoteType);

  return (
    <FooterBar>
      {actions.slice(0, buttonCount).map(({ label, icon, isLoading, onPress }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'primary' : 'secondary'}
          label={label}
          icon={icon}
          isLoading={isLoading}
          isDisabled={!isOnline}
          onPress={onPress}
          style={[styles.button, index === 0 && styles.primaryButton, isWide && styles.wideButton]}
        />
      ))}
      <ActionMenu title={trip.ref} actions={actions.slice(buttonCount)} isDisabled={!isOnline} />
      {noteType && <TripNoteSheet trip={trip} type={noteType} onClose={() => setNoteType(undefined)} />}
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, paddingHorizontal: spacing.md },
  primaryButton: { flexGrow: 1 },
  wideButton: { flexGrow: 1, flexBasis: 0 },
});
