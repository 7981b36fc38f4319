import { fireEvent, screen } from '@testing-library/react-native';

import { ApiRefusal } from '../../test/api/ApiRefusal';
import { inMemoryApi } from '../../test/api/inMemoryApi';
import { openScreen, renderApp } from '../../test/renderApp';

const TARGET = { targetType: 'news', targetId: 'post-1' } as const;

async function renderReport() {
  inMemoryApi.on('post', '/reports', () => undefined);
  await renderApp();
  await openScreen('Report', TARGET);
}

function selectReason(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function sendReport() {
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

describe('ReportScreen', () => {
  it('sends the target, the reason and the trimmed details', async () => {
    await renderReport();
    selectReason('Spam or scam');
    fireEvent.changeText(screen.getByLabelText('Details'), ' Watches ');

    sendReport();

    await screen.findByText('Thank you. We’ll take a look.');
    expect(inMemoryApi.listRequests('post', '/reports')).toMatchObject([
      { body: { ...TARGET, reason: 'spam', comment: 'Watches' } },
    ]);
  });

  it('asks for a reason', async () => {
    await renderReport();

    sendReport();

    expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
  });

  it('asks for details when the reason is something else', async () => {
    await renderReport();
    selectReason('Something else');

    sendReport();

    expect(await screen.findByText('Tell us what’s wrong')).toBeOnTheScreen();
  });

  it('keeps the details when the server refuses the report', async () => {
    await renderReport();
    inMemoryApi.on('post', '/reports', () => {
      throw new ApiRefusal(429, { code: 'throttled' });
    });
    selectReason('Illegal');
    fireEvent.changeText(screen.getByLabelText('Details'), 'My photo');

    sendReport();

    await screen.findByText(/Too many attempts/);
    expect(screen.getByLabelText('Details')).toHaveDisplayValue('My photo');
  });
});
