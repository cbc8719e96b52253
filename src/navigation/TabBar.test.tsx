import { screen, within } from '@testing-library/react-native';
import { MAX_TAB_FONT_SCALE } from '../shared/theme/tokens';
import { renderSignedInApp } from '../testing/renderApp';

it('limits the text scale of a tab label', async () => {
  await renderSignedInApp();

  const label = within(screen.getByRole('tab', { name: 'Settings' })).getByText('Settings');

  expect(label).toHaveProp('maxFontSizeMultiplier', MAX_TAB_FONT_SCALE);
});
