import { COMMUTE, rideToStation, startTrip } from '@tests/support/session-driver';
import { parseTuesdayTime, repeatFix } from '@tests/support/travel';

const HOME = { lat: -3.88, lon: -38.61, accuracy: 10 };

describe('before boarding', () => {
  test('a rider at home makes no progress and gets no alert', () => {
    const trip = startTrip(COMMUTE, '07:00');
    trip.sendFixes(...repeatFix({ ...HOME, at: parseTuesdayTime('07:00') }, '08:00'));
    expect(trip.effects).toEqual([]);
    expect(trip.getProgress()).toMatchObject({ isAboard: false, source: 'gps' });
  });

  test('a rider whose home is beside the alert station has not boarded', () => {
    const trip = startTrip(COMMUTE, '07:00');
    trip.sendFixes(...repeatFix(COMMUTE.createFix('07:00', 'benfica'), '08:00'));
    expect(trip.effects).toEqual([]);
  });

  test('walking along the track is not boarding', () => {
    const trip = startTrip(COMMUTE, '06:50');
    const start = COMMUTE.createFix('06:50', 'maracanau');
    for (let step = 0; step < 20; step++) {
      const fix = COMMUTE.createFix('06:50', 'maracanau', { offsetMeters: 200 + step * 42 });
      trip.sendFixes({ ...fix, at: start.at + step * 30_000 });
    }
    expect(trip.getProgress().isAboard).toBe(false);
  });

  test('an earlier train than planned becomes the session’s trip', () => {
    const trip = startTrip(COMMUTE, '06:40');
    trip.sendFixes(
      COMMUTE.createFix('06:49:00', 'virgilio-tavora', { offsetMeters: 400 }),
      COMMUTE.createFix('06:49:15', 'virgilio-tavora', { offsetMeters: 650 }),
    );
    expect(trip.listDepartures()).toEqual(['06:45']);
  });

  test('a train 5 minutes late stays the session’s trip', () => {
    expect(rideToStation('parangaba', '07:29').listDepartures()).toEqual(['07:03']);
  });

  test('the opposite direction is announced once and keeps the session', () => {
    const trip = startTrip(COMMUTE, '06:50');
    trip.sendFixes(
      COMMUTE.createFix('06:51:00', 'maracanau'),
      COMMUTE.createFix('06:51:30', 'maracanau', { offsetMeters: -400 }),
      COMMUTE.createFix('06:52:00', 'maracanau', { offsetMeters: -900 }),
    );
    expect(trip.effects).toEqual([{ type: 'opposite_direction' }]);
  });

  test('a rider still on the first platform after 10 minutes gets the next train', () => {
    const trip = startTrip(COMMUTE, '07:00');
    trip.sendFixes(...repeatFix(COMMUTE.createFix('07:00', 'maracanau'), '07:13'));
    expect(trip.listDepartures()).toEqual(['07:21']);
  });

  test('coarse fixes ahead of every scheduled train do not board the rider', () => {
    const trip = startTrip(COMMUTE, '07:00');
    trip.sendFixes(COMMUTE.createFix('07:00', 'maracanau'));
    const wrongFix = COMMUTE.createFix('07:05', 'alto-alegre', { accuracy: 65 });
    trip.sendFixes(...repeatFix(wrongFix, '07:05:30', 5));
    expect(trip.session.phase.status).toBe('waiting');
  });
});

describe('poor fixes', () => {
  test('30 s of confident fixes three stations ahead cause no jump and no alert', () => {
    const trip = rideToStation('couto-fernandes', '07:28');
    const wrongFix = COMMUTE.createFix('07:28:10', 'benfica', { accuracy: 65 });
    trip.sendFixes(...repeatFix(wrongFix, '07:28:40', 5));
    expect(trip.getStationId()).toBe('couto-fernandes');
    expect(trip.effects).toEqual([]);
  });

  test('a coarse fix one station behind does not reverse the progress', () => {
    const trip = rideToStation('porangabussu', '07:30');
    const { session } = trip;
    trip.sendFixes(COMMUTE.createFix('07:30:40', 'couto-fernandes', { accuracy: 65 }));
    expect(trip.session).toBe(session);
  });

  test('a batch is applied in time order', () => {
    const trip = rideToStation('couto-fernandes', '07:28');
    const fixes = [
      COMMUTE.createFix('07:29:30', 'porangabussu'),
      COMMUTE.createFix('07:28:50', 'couto-fernandes', { offsetMeters: 250 }),
    ];
    trip.sendEvent({ type: 'fixes', fixes }, parseTuesdayTime('07:29:31'));
    expect(trip.session.phase.position.at).toBe(fixes[0].at);
  });

  test.each([
    ['stale', '07:28:20', { accuracy: 10 }, '07:29:30'],
    ['out-of-order', '07:27:50', { accuracy: 10 }, '07:28:10'],
    ['inaccurate', '07:29:00', { accuracy: 400 }, '07:29:00'],
    ['unrated', '07:29:00', { accuracy: null }, '07:29:00'],
  ])('a fix that is %s is ignored', (_, fixTime, options, deliveryTime) => {
    const trip = rideToStation('couto-fernandes', '07:28');
    const { session } = trip;
    const fixes = [
      COMMUTE.createFix(fixTime, 'couto-fernandes', { offsetMeters: 100, ...options }),
    ];
    trip.sendEvent({ type: 'fixes', fixes }, parseTuesdayTime(deliveryTime));
    expect(trip.session).toBe(session);
  });

  test('coarse underground fixes advance the trip', () => {
    const trip = rideToStation('padre-cicero-fortaleza', '07:31');
    trip.sendFixes(COMMUTE.createFix('07:32:00', 'benfica', { accuracy: 150 }));
    expect(trip.listEffects('alert')).toMatchObject([{ alert: { isEstimate: false } }]);
  });

  test('network fixes stuck at one station do not lock a satellite fix out', () => {
    const trip = rideToStation('mondubim', '07:18');
    trip.sendFixes(
      ...repeatFix(COMMUTE.createFix('07:18:20', 'mondubim', { accuracy: 80 }), '07:22', 10),
    );
    trip.sendFixes(COMMUTE.createFix('07:22:01', 'vila-pery'));
    expect(trip.getStationId()).toBe('vila-pery');
  });

  test('without fixes, the position follows the timetable shifted by the last delay', () => {
    const trip = rideToStation('mondubim', '07:21');
    trip.sendTick('07:25:30');
    expect(trip.getProgress().source).toBe('estimate');
    expect(trip.getStationId()).toBe('vila-pery');
  });

  test('a train that is leaving a platform gets no second dwell time', () => {
    const trip = rideToStation('parangaba', '07:24');
    const alertAt = trip.getAlertAt();
    trip.sendFixes(COMMUTE.createFix('07:24:40', 'parangaba', { offsetMeters: 120 }));
    expect(Math.abs(trip.getAlertAt() - alertAt)).toBeLessThanOrEqual(15_000);
  });
});
