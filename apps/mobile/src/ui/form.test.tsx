import { revalidateLogic } from '@tanstack/react-form';
import { screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';
import { renderScreen } from '../../testing/render-screen';
import { setFieldErrors, useAppForm } from './form';

function ExampleForm() {
  const form = useAppForm({
    defaultValues: { plate: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: z.object({ plate: z.string().min(1, 'Enter a plate') }) },
    onSubmit: ({ formApi }) => setFieldErrors(formApi, { plate: 'Already in use' }),
  });
  return (
    <form.AppForm>
      <form.AppField name="plate">{(field) => <field.TextField label="Plate" />}</form.AppField>
      <form.SubmitButton label="Save" />
    </form.AppForm>
  );
}

async function submitPlate(plate: string) {
  await renderScreen(<ExampleForm />);
  await userEvent.paste(screen.getByLabelText('Plate'), plate);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it("shows the schema's message under the field", async () => {
  await submitPlate('');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a plate');
});

it("shows the server's message under the field", async () => {
  await submitPlate('SCA');

  expect(await screen.findByRole('alert')).toHaveTextContent('Already in use');
});

it("clears the server's message when the field is edited", async () => {
  await submitPlate('SCA');
  await screen.findByRole('alert');

  await userEvent.type(screen.getByLabelText('Plate'), '1');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
