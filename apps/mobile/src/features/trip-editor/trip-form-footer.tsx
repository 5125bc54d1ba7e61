import { useStore } from '@tanstack/react-form';
import type { ReactElement, ReactNode } from 'react';
import { formatCount } from '../../format/text';
import { FooterBar } from '../../ui/footer-bar';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import type { TripForm } from './use-trip-form';

/** The form's buttons, below a count of the invalid fields, which may be scrolled out of view. */
export function TripFormFooter({ form, children }: Pick<TripForm, 'form'> & { children: ReactNode }): ReactElement {
  const invalidFieldCount = useStore(
    form.store,
    ({ fieldMeta }) => Object.values(fieldMeta).filter((meta) => !meta.isValid).length,
  );
  return (
    <FooterBar>
      <Column flex={1} gap="sm">
        {invalidFieldCount > 0 && (
          <Text variant="secondary" color="danger" align="center">
            Check {formatCount(invalidFieldCount, 'field')} above.
          </Text>
        )}
        <Row gap="sm" align="stretch">
          {children}
        </Row>
      </Column>
    </FooterBar>
  );
}
