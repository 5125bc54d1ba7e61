import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '../../testing/render-screen';
import { Sheet } from './sheet';
import { Text } from './text';

function ExampleSheet({ isDirty }: { isDirty: boolean }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    isOpen && (
      <Sheet title="Edit" isDirty={isDirty} onClose={() => setIsOpen(false)}>
        <Text>Content</Text>
      </Sheet>
    )
  );
}

async function renderAndClose(isDirty: boolean) {
  await renderScreen(<ExampleSheet isDirty={isDirty} />);
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
}

it('closes at once without changes', async () => {
  await renderAndClose(false);

  expect(screen.queryByText('Content')).not.toBeOnTheScreen();
});

it('stays open when the user keeps editing', async () => {
  await renderAndClose(true);

  await userEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

it('closes when the user discards the changes', async () => {
  await renderAndClose(true);

  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));

  await waitFor(() => expect(screen.queryByText('Content')).not.toBeOnTheScreen());
});
