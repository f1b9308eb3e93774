import { act, screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../fakes/billing';
import { renderApp } from '../../renderApp';
import { pressButtons, pressControl } from '../../support/controls';

async function renderPaywall(billingOptions = {}) {
  const billing = createFakeBilling(billingOptions);
  await renderApp({ services: { billing } });
  await pressControl('tab', 'Settings');
  await pressButtons(/Get Whichbox Pro/);
  await screen.findByText('Do more with Pro');
  return { billing };
}

describe('plans', () => {
  it('lists the three plans at the store’s prices', async () => {
    await renderPaywall();

    expect(await screen.findByRole('radio', { name: /Annual/ })).toHaveTextContent(/\$14\.99/);
    expect(screen.getByRole('radio', { name: /Monthly/ })).toHaveTextContent(/\$2\.49/);
    expect(screen.getByRole('radio', { name: /Lifetime/ })).toHaveTextContent(/\$39\.99/);
  });

  it('shows the trial badge on Annual only', async () => {
    await renderPaywall();

    expect(await screen.findByRole('radio', { name: /3-day free trial/ })).toHaveTextContent(
      /Annual/,
    );
  });

  it('does not mention a trial to an ineligible account', async () => {
    await renderPaywall({ scenario: 'trialUsed' });

    await screen.findByText(/^\$14\.99 a year/);
    expect(screen.queryByText(/free trial|Free for/)).toBeNull();
  });

  it('shows the renewal terms of the selected plan', async () => {
    await renderPaywall();

    await pressControl('radio', /Monthly/);

    expect(screen.getByText(/^\$2\.49 a month, renewing automatically/)).toBeOnTheScreen();
  });

  it('disables Buy while the prices load', async () => {
    await renderPaywall({ behavior: 'unresponsive' });

    expect(screen.getByRole('button', { name: 'Buy Annual' })).toBeDisabled();
  });

  it('loads the prices on Retry after the store was unavailable', async () => {
    const { billing } = await renderPaywall({ behavior: 'offline' });
    await screen.findByText('The store is unavailable');
    billing.setBehavior('succeed');

    await pressButtons('Retry');

    expect(await screen.findByText('$14.99')).toBeOnTheScreen();
  });
});

describe('Buy', () => {
  it('activates the selected plan', async () => {
    await renderPaywall();
    await pressControl('radio', /Lifetime/);

    await pressButtons('Buy Lifetime', 'Continue');

    expect(await screen.findByText('Lifetime · nothing to renew')).toBeOnTheScreen();
  });

  it('shows no error for a cancelled purchase', async () => {
    await renderPaywall({ behavior: 'cancel' });

    await pressButtons('Buy Annual');

    expect(screen.getByRole('button', { name: 'Buy Annual' })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('activates Pro once the store confirms a pending purchase', async () => {
    const { billing } = await renderPaywall({ behavior: 'pending' });
    await pressButtons('Buy Annual');
    await screen.findByText(/waiting for approval or payment/);

    await act(async () => billing.setScenario('annual'));

    expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
  });

  it('shows an error and stays free when the store declines', async () => {
    await renderPaywall({ behavior: 'decline' });

    await pressButtons('Buy Annual');
    expect(await screen.findByRole('alert')).toHaveTextContent(/The purchase didn’t go through/);

    await pressButtons('Close');
    expect(await screen.findByText('Get Whichbox Pro')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('activates a purchase made on another device', async () => {
    await renderPaywall({ scenario: 'restorable' });

    await pressButtons('Restore');

    expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
  });

  it('reports that there is nothing to restore', async () => {
    await renderPaywall();

    await pressButtons('Restore');

    expect(await screen.findByText(/Nothing to restore/)).toBeOnTheScreen();
  });
});

it.each([
  ['Privacy', 'Google ML Kit'],
  ['Terms', 'Renewing and cancelling'],
])('opens %s', async (linkName, expectedHeading) => {
  await renderPaywall();

  await pressControl('link', linkName);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
