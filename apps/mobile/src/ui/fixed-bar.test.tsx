import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render-screen';
import { FixedBar } from './fixed-bar';
import { Sheet } from './sheet';
import { Text } from './text';

it('limits the scale of its text', async () => {
  await renderScreen(
    <FixedBar>
      <Text>Export</Text>
    </FixedBar>,
  );

  expect(screen.getByText('Export')).toHaveProp('maxFontSizeMultiplier', 1.3);
});

it('does not limit the text of a sheet that it opens', async () => {
  await renderScreen(
    <FixedBar>
      <Sheet title="Export" onClose={jest.fn()}>
        <Text>Driver pay</Text>
      </Sheet>
    </FixedBar>,
  );

  expect(screen.getByText('Driver pay')).toHaveProp('maxFontSizeMultiplier', 2);
});
