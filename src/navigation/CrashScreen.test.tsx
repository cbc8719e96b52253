import { fireEvent, screen } from '@testing-library/react-native';
import { createCompany } from '../testing/factories';
import { fakeApi } from '../testing/fakeApi';
import { advanceTime } from '../testing/phoneEvents';
import { renderSignedInApp } from '../testing/renderApp';

it('offers a way back after a render error, also when cached data caused it', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  fakeApi.setRoute('GET /companies', { items: [createCompany({ name: { unexpected: 'object' } })] });
  await renderSignedInApp();
  await advanceTime(2_000);
  const backButton = await screen.findByRole('button', { name: 'Back to the start' });
  fakeApi.setRoute('GET /companies', { items: [createCompany()] });

  fireEvent.press(backButton);

  expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
});
