import { screen, within } from '@testing-library/react-native';
import { createPendingCompany, fillField, pressControl } from '../testing/companySteps';
import { fakeApi } from '../testing/fakeApi';
import { renderSignedInApp } from '../testing/renderApp';

it('Acceptance check 2: Add company', async () => {
  const companies = [];
  fakeApi.setRoute('POST /companies', ({ body }) => {
    companies.push(createPendingCompany(body));
    return companies[0];
  });
  await renderSignedInApp({ companies });

  await pressControl('Add company');
  await fillField('Company name', 'Penzión Jarabina s.r.o.');
  await fillField('IČO', '52 104 873');
  await fillField('DIČ', 'SK2120000014');
  await pressControl('Save company');
  await pressControl('Back');

  const card = screen.getByRole('button', { name: /Penzión Jarabina/ });
  expect(within(card).getByText('Pending registration')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /companies').map(({ body }) => body)).toEqual([
    { name: 'Penzión Jarabina s.r.o.', ico: '52104873', dic: '2120000014', peppolId: '0245:2120000014' },
  ]);
});
