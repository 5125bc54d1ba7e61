import { dateRangeSchema } from '@fleet/contract/reports';
import { addDays, formatLocalDate, type DateRange, type LocalDate } from '@fleet/domain/calendar';
import { revalidateLogic } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useFormat } from '../../format/use-format';
import { Button } from '../../ui/button';
import { FieldRow } from '../../ui/field-row';
import { useAppForm } from '../../ui/form';
import { Sheet } from '../../ui/sheet';
import { Row } from '../../ui/stack';

function getMonthStart(date: LocalDate): LocalDate {
  return formatLocalDate(date, 'YYYY-MM-01');
}

function listPresets(today: LocalDate): { label: string; range: DateRange }[] {
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  return [
    { label: 'This month', range: { startDate: getMonthStart(today), endDate: today } },
    { label: 'Last month', range: { startDate: getMonthStart(lastMonthEnd), endDate: lastMonthEnd } },
    { label: 'This year', range: { startDate: formatLocalDate(today, 'YYYY-01-01'), endDate: today } },
  ];
}

interface DateRangeSheetProps {
  initialRange: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ initialRange, onChange, onClose }: DateRangeSheetProps): ReactElement {
  const { today } = useFormat();

  function applyRange(range: DateRange): void {
    onChange(range);
    onClose();
  }

  const form = useAppForm({
    defaultValues: initialRange,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: dateRangeSchema },
    onSubmit: ({ value }) => applyRange(value),
  });

  return (
    <form.AppForm>
      <Sheet title="Choose dates" onClose={onClose} footer={<form.SubmitButton label="Apply" style={{ flex: 1 }} />}>
        <Row isWrapping gap="sm">
          {listPresets(today).map(({ label, range }) => (
            <Button
              key={label}
              variant="secondary"
              size="small"
              label={label}
              onPress={() => applyRange(range)}
              style={{ flexGrow: 1 }}
            />
          ))}
        </Row>
        <FieldRow>
          <form.AppField name="startDate">
            {(field) => <field.DateField label="From" initialPickerValue={today} />}
          </form.AppField>
          <form.AppField name="endDate">
            {(field) => <field.DateField label="To" initialPickerValue={today} />}
          </form.AppField>
        </FieldRow>
      </Sheet>
    </form.AppForm>
  );
}
