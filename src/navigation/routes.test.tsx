import { act, screen, waitFor } from '@testing-library/react-native';
import { launch, launchAs, openScreen } from '../../test/native/app';
import { rewordAsNewerServer } from '../../test/newerServer';
import { seedTour } from '../../test/tour';
import { navigationRef } from './go';
import { customerRoutes, visitorRoutes } from './routes';

async function expectToRender(routes, params) {
  for (const { name } of routes) {
    await openScreen(name, params[name]);
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
    // A screen that threw would have taken the navigator down with it.
    expect(navigationRef.getCurrentRoute()?.name).toBe(name);
    expect(screen.queryByText(/We couldn't (load|find)/)).toBeNull();
    expect(screen.queryByText(/undefined|NaN|from_the_future/)).toBeNull();
    await act(async () => navigationRef.canGoBack() && navigationRef.goBack());
  }
}

test("every customer's screen renders on a phone", async () => {
  const { customer, params } = await seedTour();
  await launchAs(customer);
  await expectToRender(customerRoutes, params);
});

test.each([
  ['statuses', /^status$/],
  ['kinds and reasons', /^(kind|category|cause|reason|productType|when)$/],
])("every screen renders with a newer server's %s", async (_, fields) => {
  const { customer, params } = await seedTour();
  await rewordAsNewerServer(`users/${customer.uid}`, fields);
  await launchAs(customer);
  await expectToRender(customerRoutes, params);
});

test("every visitor's screen renders on a phone", async () => {
  const { params } = await seedTour();
  await launch();
  await screen.findByText("I'm a customer");
  await expectToRender(visitorRoutes, params);
});
