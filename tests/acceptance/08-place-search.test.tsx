import { fireEvent, screen } from '@testing-library/react-native';
import { flushTasks, renderApp } from '@tests/support/render-app';

const HOSPITAL_NAME = 'Hospital Universitário Walter Cantídio (HUWC)';

async function searchText(text, options) {
  const app = await renderApp('/search', options);
  await fireEvent.changeText(screen.getByRole('searchbox'), text);
  return app;
}

function getHospitalResult() {
  return screen.getByRole('button', { name: /^Hospital Universitário Walter Cantídio/ });
}

async function pressButton(button) {
  await fireEvent.press(button);
  await flushTasks();
}

describe("a hospital's alias typed without accents", () => {
  test('finds it with its nearest station and an estimated walk', async () => {
    await searchText('hospital das clinicas');

    expect(screen.getByText(HOSPITAL_NAME)).toBeOnTheScreen();
    expect(screen.getByText('Porangabussu')).toBeOnTheScreen();
    expect(screen.getByText('4 min walk · 320 m (estimate)')).toBeOnTheScreen();
  });

  test('is read as one sentence with the units spelled out', async () => {
    await searchText('hospital das clinicas');

    expect(getHospitalResult()).toHaveAccessibleName(
      /Hospital, Fortaleza, nearest station Porangabussu, Sul line, 4 minutes on foot, 320 metres, estimate$/,
    );
  });

  test('opens the planner with the hospital as the destination', async () => {
    await searchText('hospital das clinicas');

    await pressButton(getHospitalResult());

    expect(screen.queryByRole('searchbox')).toBeNull();
    expect(screen.getByText(HOSPITAL_NAME)).toBeOnTheScreen();
  });
});

test('a text without a match suggests what to type', async () => {
  await searchText('pizzaria');

  expect(screen.getByText('Try a station or place name')).toBeOnTheScreen();
});

test('a chosen destination is offered again after a restart', async () => {
  const { devices } = await searchText('huwc');
  await pressButton(getHospitalResult());
  await screen.unmount();

  await renderApp('/search', { devices });

  expect(getHospitalResult()).toBeOnTheScreen();
});

test('recent destinations can be cleared', async () => {
  const recents = [{ type: 'place', id: 'hospital-geral-de-fortaleza' }];
  await renderApp('/search', { records: { 'recent-destinations': recents } });

  await pressButton(screen.getByRole('button', { name: 'Clear recent destinations' }));

  expect(screen.queryByText('Hospital Geral de Fortaleza (HGF)')).toBeNull();
});
