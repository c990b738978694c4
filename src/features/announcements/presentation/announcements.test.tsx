import { createValidFiles } from '@dev/data-server/published-files';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseInstant } from '@tests/support/instants';
import { publishFiles } from '@tests/support/publish-files';
import { flushTasks, renderApp } from '@tests/support/render-app';

const TUESDAY = parseInstant('2027-01-12 07:00');
const CLOSURE = { name: /Saturday, 16\/01: No trains in Sobral and Cariri/ };
const IN_SOBRAL = { lat: -3.683, lon: -40.353 };
const IN_FORTALEZA = { lat: -3.7758, lon: -38.5638 };

async function renderRefreshed(href, options) {
  const { devices, services } = await renderApp(href, options);
  publishFiles(devices, createValidFiles());
  await act(services.synchronize);
}

test('the list starts with the upcoming operation, read as one sentence', async () => {
  await renderApp('/announcements', { now: TUESDAY });

  expect(screen.getAllByRole('link')[0]).toHaveAccessibleName(
    /^Saturday, 16\/01: .* No trains\. .* and VLT do Cariri\. .*Source/,
  );
});

test('a tap on an operation opens its source', async () => {
  const { devices } = await renderApp('/announcements', { now: TUESDAY });

  await fireEvent.press(screen.getByRole('link', CLOSURE));

  expect(devices.links.getOpenedUrls()).toEqual(['https://www.instagram.com/p/DhBJf6RkgAg/']);
});

test('the list says when nothing is announced', async () => {
  await renderApp('/announcements', { now: parseInstant('2030-01-01 07:00') });

  expect(screen.getByText('No special operations announced')).toBeOnTheScreen();
});

test("Home's banner for an affected line leads to the list", async () => {
  await renderRefreshed('/', { now: TUESDAY, position: IN_SOBRAL });

  await fireEvent.press(screen.getByRole('button', CLOSURE));
  await flushTasks();

  expect(screen.getByRole('link', CLOSURE)).toBeOnTheScreen();
});

test('Home has no banner for the lines of another region', async () => {
  await renderRefreshed('/', { now: TUESDAY, position: IN_FORTALEZA });

  expect(screen.queryByRole('button', CLOSURE)).toBeNull();
});
