import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render-screen';
import { text } from '../platform/native/text';
import { Text } from './text';

it('raises the line limit with the system text size', async () => {
  const platform = { text: { ...text, getFontScale: () => 1.5 } };

  await renderScreen(<Text maxLineCount={2}>Avenida Brasil 2890</Text>, { platform });

  expect(screen.getByText('Avenida Brasil 2890')).toHaveProp('numberOfLines', 3);
});

it('lets body text grow to 200%', async () => {
  await renderScreen(<Text>Avenida Brasil 2890</Text>);

  expect(screen.getByText('Avenida Brasil 2890')).toHaveProp('maxFontSizeMultiplier', 2);
});
