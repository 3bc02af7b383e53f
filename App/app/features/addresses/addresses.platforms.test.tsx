import { ScrollView, View } from 'react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PAGE_PATHS } from '@avdar/domain';

import { CUSTOMER } from '../../../jest/createFakeServices';
import { renderApp } from '../../../jest/renderApp';

test('saving with an empty picker scrolls to that picker', async () => {
  View.prototype.measureLayout.mockImplementation((_ancestor, onMeasure) =>
    onMeasure(0, 500),
  );
  await renderApp({
    path: PAGE_PATHS.AddressForm,
    user: CUSTOMER,
    routes: { 'GET /addresses': { items: [], nextCursor: null } },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 404 }),
  );
});
