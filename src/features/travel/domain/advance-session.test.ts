import { parseInstant } from '@tests/support/instants';
import { COMMUTE, rideToStation, startTrip } from '@tests/support/session-driver';
import { loadDataWithLateSaturdayTrain } from '@tests/support/transit-data';
import { parseTuesdayTime, planTestTrip, repeatFix } from '@tests/support/travel';

import { findBestItinerary } from '@/features/routing/domain/find-itineraries';

import { advanceSession, createSession } from './advance-session';
import { getExpiryInstant } from './travel-session';

describe('the alert', () => {
  test('does not fire 400 m before the alert station', () => {
    const trip = rideToStation('padre-cicero-fortaleza', '07:31');
    trip.sendFixes(COMMUTE.createFix('07:32:10', 'benfica', { offsetMeters: -400 }));
    expect(trip.listEffects('alert')).toEqual([]);
  });

  test('fires once, at the first fix within 300 m of the station two before the exit', () => {
    const trip = rideToStation('padre-cicero-fortaleza', '07:31');
    trip.sendFixes(COMMUTE.createFix('07:32:00', 'benfica', { offsetMeters: -290 }));
    expect(trip.listEffects('alert')).toMatchObject([
      { alert: { exitStationId: 'jose-de-alencar', remainingCount: 2, isEstimate: false } },
    ]);

    trip.sendFixes(COMMUTE.createFix('07:32:30', 'benfica'));
    expect(trip.listEffects('alert')).toHaveLength(1);
  });

  test('is scheduled 30 s before the timetable’s stop when there is no fix', () => {
    expect(startTrip(COMMUTE, '07:00').getAlertAt()).toBe(parseTuesdayTime('07:33:30'));
  });

  test('moves with the delay of the train', () => {
    const onTime = rideToStation('parangaba', '07:24');
    const late = rideToStation('parangaba', '07:29');
    expect(late.getAlertAt() - onTime.getAlertAt()).toBe(5 * 60_000);
  });

  test('waits for a train that stalls 400 m before the alert station', () => {
    const trip = rideToStation('padre-cicero-fortaleza', '07:31');
    const fix = COMMUTE.createFix('07:31:50', 'benfica', { offsetMeters: -400 });
    trip.sendFixes(...repeatFix(fix, '07:45'));
    expect(trip.listEffects('alert')).toEqual([]);
    expect(trip.getStationId()).toBe('padre-cicero-fortaleza');
  });

  test('is not fired again by a fix after the scheduled notification', () => {
    const trip = rideToStation('porangabussu', '07:30');
    trip.sendFixes(COMMUTE.createFix('07:35', 'sao-benedito'));
    expect(trip.listEffects('alert')).toMatchObject([{ wasScheduled: true }]);
  });

  test.each(['virgilio-tavora', 'rachel-de-queiroz'])(
    'fires as the train departs on the short ride to %s',
    (toId) => {
      const shortRide = planTestTrip('maracanau', toId, '07:00');
      const trip = startTrip(shortRide, '07:00');
      trip.sendFixes(...repeatFix(shortRide.createFix('07:00', 'maracanau'), '07:06'));
      expect(trip.listEffects('alert')).toEqual([]);

      trip.sendFixes(shortRide.createFix('07:06:20', 'maracanau', { offsetMeters: 180 }));
      expect(trip.listEffects('alert')).toHaveLength(1);
    },
  );

  test('is scheduled for the departure on a short ride without fixes', () => {
    const trip = startTrip(planTestTrip('maracanau', 'rachel-de-queiroz', '07:00'), '07:00');
    expect(trip.getAlertAt()).toBe(parseTuesdayTime('07:03'));
  });

  test('keeps the service date of a train that runs after midnight', () => {
    const lateData = loadDataWithLateSaturdayTrain('24:37');
    const now = parseInstant('2027-01-24 00:30');
    const query = { fromId: 'parangaba', toId: 'benfica', departAt: now };
    const initialSession = createSession(findBestItinerary(lateData, query), now);
    const { session } = advanceSession(initialSession, { type: 'tick' }, { data: lateData, now });
    expect(session.rides[0]).toMatchObject({
      serviceDate: '2027-01-23',
      alert: { at: parseInstant('2027-01-24 00:37') },
    });
  });
});

describe('a tap on a station', () => {
  test('moves the position and the alert without any fix', () => {
    const trip = startTrip(COMMUTE, '07:00');
    trip.tapStop('07:30', 9);
    expect(trip.getStationId()).toBe('parangaba');
    expect(trip.getAlertAt()).toBeGreaterThan(parseTuesdayTime('07:37'));
  });

  test('fires the alert at the alert station', () => {
    const trip = startTrip(COMMUTE, '07:00');
    trip.tapStop('07:32', 14);
    expect(trip.listEffects('alert')).toMatchObject([{ alert: { isEstimate: false } }]);
  });

  test('arms the alert again after an estimate fired it too early', () => {
    const trip = startTrip(COMMUTE, '07:00');
    trip.sendTick('07:34');
    trip.tapStop('07:35', 11);
    expect(trip.session.rides[0].alert.status).toBe('pending');
  });

  test('is overruled by the next satellite fix', () => {
    const trip = rideToStation('mondubim', '07:18');
    trip.tapStop('07:18:05', 11);
    trip.sendFixes(COMMUTE.createFix('07:18:10', 'mondubim'));
    expect(trip.getStationId()).toBe('mondubim');
  });

  test('is ignored for a stop that the session does not have', () => {
    const trip = startTrip(COMMUTE, '07:00');
    const { session } = trip;
    trip.tapStop('07:01', 3, 2);
    expect(trip.session).toBe(session);
  });
});

describe('the session ends', () => {
  test('at a fix on the exit’s platform', () => {
    const trip = rideToStation('sao-benedito', '07:36');
    trip.sendFixes(COMMUTE.createFix('07:37', 'jose-de-alencar', { accuracy: 100 }));
    expect(trip.listEffects('end')).toEqual([{ type: 'end', reason: 'arrived' }]);
  });

  test('when the rider comes up to the street after an underground exit', () => {
    const trip = rideToStation('padre-cicero-fortaleza', '07:31');
    trip.sendFixes({ lat: -3.726, lon: -38.528, accuracy: 10, at: parseTuesdayTime('07:42') });
    expect(trip.listEffects('end')).toEqual([{ type: 'end', reason: 'arrived' }]);
  });

  test('30 minutes after the scheduled arrival, and not on an estimated arrival', () => {
    const trip = startTrip(COMMUTE, '07:00');
    trip.sendTick('08:06:59');
    expect(trip.listEffects('end')).toEqual([]);

    trip.sendTick('08:07');
    expect(trip.listEffects('end')).toEqual([{ type: 'end', reason: 'expired' }]);
  });

  test('with a warning when it expires on a rider who still awaits the alert', () => {
    const trip = rideToStation('parangaba', '07:24');
    trip.sendFixes(...repeatFix(COMMUTE.createFix('07:24:30', 'parangaba'), '08:07'));
    expect(trip.effects).toEqual([{ type: 'alert_expired' }, { type: 'end', reason: 'expired' }]);
  });

  test('later when the rider boards a later train', () => {
    const trip = startTrip(COMMUTE, '07:00');
    trip.tapStop('07:42', 9);
    expect(getExpiryInstant(trip.session)).toBe(parseTuesdayTime('08:25'));
  });
});
