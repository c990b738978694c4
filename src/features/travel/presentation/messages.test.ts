import { travelMessages } from './messages';
import { announcementMessages } from './service/announcement-messages';

test.each([
  ['screen', travelMessages.pt],
  ['announcement', announcementMessages.pt],
])('no Portuguese %s text calls the timetable "tabela" or "grade"', (_, messages) => {
  const texts = JSON.stringify(messages, (_key, value) =>
    typeof value === 'function' ? value('Papicu') : value,
  );
  expect(texts).not.toMatch(/tabela|grade/i);
});
