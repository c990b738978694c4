import { fireEvent, screen } from '@testing-library/react-native';
import { parseInstant } from '@tests/support/instants';
import { flushTasks, renderApp } from '@tests/support/render-app';

import { getPlannerHref } from '@/core/navigation/routes';

const NOW = parseInstant('2027-01-12 08:50');
const DEFAULT_HELP = /Ask staff at the entrance for help/;

async function openFirstResult(access, fromId, toId) {
  await renderApp(getPlannerHref({ fromId, toId }), { now: NOW, profile: { access } });
  await fireEvent.press(screen.getAllByRole('button', { name: /^Leaves at/ })[0]);
  await flushTasks();
}

describe('in wheelchair mode', () => {
  it('a route to a station with no elevator or lift is listed and flagged', async () => {
    await renderApp(getPlannerHref({ fromId: 'benfica', toId: 'montese' }), {
      now: NOW,
      profile: { access: 'wheelchair' },
    });

    expect(screen.getAllByRole('button', { name: /You may need help at Montese/ })).toHaveLength(3);
  });

  it('that station has help text and mentions its ramp', async () => {
    await openFirstResult('wheelchair', 'benfica', 'montese');

    expect(screen.getByLabelText(/get off at Montese/)).toHaveAccessibleName(
      /No elevator or lift\. There is a ramp\. Ask staff at the entrance for help/,
    );
  });

  it('a station on the way is marked in the stop list', async () => {
    await openFirstResult('wheelchair', 'parangaba', 'papicu');
    await fireEvent.press(
      screen.getByRole('button', { name: /^8 stops.*7 with an access warning/ }),
    );

    expect(screen.getByLabelText(/, Montese\./)).toHaveAccessibleName(DEFAULT_HELP);
  });

  it('a station with its own help note shows that note', async () => {
    await openFirstResult('wheelchair', 'maracanau', 'benfica');

    expect(screen.getByLabelText(/board at Maracanaú/)).toHaveAccessibleName(
      /Ask staff to operate/,
    );
  });

  it('the staff card states the need, destination and train in Portuguese', async () => {
    await openFirstResult('wheelchair', 'maracanau', 'papicu');
    await fireEvent.press(screen.getByRole('button', { name: 'Card to show staff' }));

    expect(screen.getByText(/^Uso cadeira de rodas/)).toBeOnTheScreen();
    expect(screen.getByText('Vou para Papicu.')).toBeOnTheScreen();
    expect(
      screen.getByText('Trem das 09:03, Linha Sul, sentido Chico da Silva.'),
    ).toBeOnTheScreen();
  });
});

test('in step-free mode a station with a ramp is not flagged', async () => {
  await openFirstResult('step_free', 'benfica', 'montese');

  expect(screen.getByLabelText(/get off at Montese/)).not.toHaveAccessibleName(DEFAULT_HELP);
});
