import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FieldRow } from '../../ui/field-row';
import { FooterBar } from '../../ui/footer-bar';
import { Skeleton, SkeletonGroup } from '../../ui/skeleton';
import { Column } from '../../ui/stack';
import { radii, sizes, spacing } from '../../ui/tokens';
import { useIsPanelWide } from '../trips/panel-layout';
import { FormColumns } from './form-columns';

function FieldSkeleton({ labelWidth, height = sizes.input }: { labelWidth: number; height?: number }): ReactElement {
  return (
    <Column gap="sm">
      <Skeleton width={labelWidth} style={styles.label} />
      <Skeleton height={height} radius={radii.control} />
    </Column>
  );
}

/** A loading `TripFormFields` and `TripFormFooter`. */
export function TripFormSkeleton(): ReactElement {
  const isWide = useIsPanelWide();
  const stopAndTimeFields = (
    <>
      <FieldSkeleton labelWidth={48} />
      <FieldSkeleton labelWidth={56} />
      <Column gap="sm">
        <FieldRow>
          <FieldSkeleton labelWidth={96} />
          <FieldSkeleton labelWidth={64} />
        </FieldRow>
        <Skeleton width={192} height={12} />
      </Column>
    </>
  );
  const orderFields = (
    <>
      <FieldRow>
        <FieldSkeleton labelWidth={64} />
        <FieldSkeleton labelWidth={40} />
      </FieldRow>
      <FieldSkeleton labelWidth={104} height={sizes.touchTarget} />
      <FieldRow>
        <FieldSkeleton labelWidth={28} />
        <FieldSkeleton labelWidth={64} />
      </FieldRow>
      <FieldSkeleton labelWidth={40} height={2 * sizes.input} />
    </>
  );

  return (
    <SkeletonGroup style={styles.group}>
      <Column flex={1} style={styles.fields}>
        <FormColumns isWide={isWide} first={stopAndTimeFields} second={orderFields} />
      </Column>
      <FooterBar>
        {/* One block, because the button count depends on the state of the trip that is loading. */}
        <Skeleton height={sizes.touchTarget} radius={radii.control} />
      </FooterBar>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1 },
  fields: { overflow: 'hidden', paddingHorizontal: spacing.xl },
  label: { marginTop: 2 },
});
