import { render } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { keyboard } from './keyboard';

jest.mock('react-native-keyboard-controller', () => ({ KeyboardAvoidingView: jest.fn(() => null) }));

it('pads by the covered height wherever the view is on the screen', async () => {
  await render(<keyboard.AvoidingView />);

  expect(jest.mocked(KeyboardAvoidingView).mock.lastCall[0]).toMatchObject({
    behavior: 'padding',
    automaticOffset: true,
  });
});
