import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderScreen } from '../../testing/render-screen';
import { pressButton } from '../../testing/user-actions';
import { Button } from './button';
import { useDiscardGuard } from './discard-guard';

function EditedScreen() {
  const releaseGuard = useDiscardGuard(true);
  const leave = () => router.replace('/elsewhere');
  const save = () => {
    releaseGuard();
    leave();
  };
  return (
    <>
      <Button label="Leave" onPress={leave} />
      <Button label="Save" onPress={save} />
    </>
  );
}

it('stays on the screen when the user keeps editing', async () => {
  const { getPathname } = await renderScreen(<EditedScreen />, { url: '/edit' });

  await pressButton('Leave');
  await pressButton('Keep editing');

  expect(getPathname()).toBe('/edit');
});

it('continues the navigation when the user discards', async () => {
  const { getPathname } = await renderScreen(<EditedScreen />, { url: '/edit' });

  await pressButton('Leave');
  await pressButton('Discard');

  await waitFor(() => expect(getPathname()).toBe('/elsewhere'));
});

it('does not ask after a save', async () => {
  const { getPathname } = await renderScreen(<EditedScreen />, { url: '/edit' });

  await pressButton('Save');

  await waitFor(() => expect(getPathname()).toBe('/elsewhere'));
  expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
});
