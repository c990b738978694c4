import { parseInstant } from '@tests/support/instants';
import { buildPlan } from '@tests/support/notification-plan';
import { addOperation } from '@tests/support/transit-data';

import { loadBundledData } from '@/features/transit-data/data/bundled-data';

const data = loadBundledData();

describe('the Sunday notice', () => {
  const sundayState = {
    isSundayNoticeEnabled: true,
    riderStation: data.stationsById.get('maracanau'),
  };

  test("gives Monday's first train at the rider's station at 18:00", () => {
    expect(buildPlan(sundayState)[0]).toMatchObject({
      title: 'No service today',
      body: 'Resumes Monday 05:33 (Maracanaú).',
      deliverAt: parseInstant('2027-01-17 18:00'),
    });
  });

  test("gives each region's first train when the rider has no station", () => {
    expect(buildPlan({ isSundayNoticeEnabled: true })[0]?.body).toBe(
      'Resumes Monday 05:27 (Sobral), 05:30 (Fortaleza) and 06:00 (Cariri).',
    );
  });

  test('names the real next day when Monday is closed', () => {
    const closedData = addOperation(data, { date: '2027-01-18' });
    expect(buildPlan({ ...sundayState, data: closedData })[0]?.body).toBe(
      'Resumes Tuesday 05:33 (Maracanaú).',
    );
  });

  test('calls the time an estimate when Monday is an unannounced holiday', () => {
    expect(buildPlan(sundayState, '2027-11-14 10:00')[0]?.body).toContain('estimate');
  });

  test.each([
    ['with a timetable', '2026-11-15'],
    ['without a timetable', '2026-11-08'],
  ])('is suppressed by Sunday service %s', (_description, date) => {
    expect(buildPlan(sundayState, `${date} 10:00`).map(({ id }) => id)).not.toContain(
      `sunday/${date}`,
    );
  });

  test('is not suppressed by service in another region', () => {
    const effect = { type: 'unconfirmed' } as const;
    const caririData = addOperation(data, { date: '2027-01-17', lineIds: ['cariri'], effect });
    expect(buildPlan({ ...sundayState, data: caririData })[0]?.id).toBe('sunday/2027-01-17');
  });

  test('is not sent past the end of the timetable', () => {
    expect(buildPlan(sundayState, '2028-01-03 10:00')).toEqual([]);
  });
});
