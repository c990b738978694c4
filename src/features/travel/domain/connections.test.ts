import { startTrip } from '@tests/support/session-driver';
import { parseTuesdayTime, planTestTrip, repeatFix } from '@tests/support/travel';

/** Leaves at 09:18; Parangaba 09:24, then Linha Nordeste at 09:45. */
const TRANSFER = planTestTrip('mondubim', 'papicu', '09:10');

describe('a transfer', () => {
  function reachTransfer() {
    const trip = startTrip(TRANSFER, '09:17');
    trip.sendFixes(
      TRANSFER.createFix('09:18', 'mondubim'),
      TRANSFER.createFix('09:22', 'vila-pery'),
      TRANSFER.createFix('09:24', 'parangaba'),
    );
    return trip;
  }

  test('has an alert scheduled for each ride from the start', () => {
    const trip = startTrip(TRANSFER, '09:10');
    expect([trip.getAlertAt(0), trip.getAlertAt(1)]).toEqual([
      parseTuesdayTime('09:19:30'),
      parseTuesdayTime('10:08:30'),
    ]);
  });

  test('is named in the alert of the ride before it', () => {
    expect(reachTransfer().listEffects('alert')).toMatchObject([
      { alert: { exitStationId: 'parangaba', connection: { ride: { lineId: 'nordeste' } } } },
    ]);
  });

  test('starts when a fix reaches the exit', () => {
    expect(reachTransfer().session).toMatchObject({ rideIndex: 1, phase: { status: 'waiting' } });
  });

  test('starts at the estimated time without fixes', () => {
    const trip = startTrip(TRANSFER, '09:10');
    trip.sendTick('09:24');
    expect(trip.session.rideIndex).toBe(1);
  });

  test('is planned again 3 minutes after the missed departure', () => {
    const trip = reachTransfer();
    const fix = TRANSFER.createFix('09:25', 'parangaba', { rideIndex: 1 });
    trip.sendFixes(...repeatFix(fix, '09:47:30'));
    expect(trip.listDepartures()).toEqual(['09:18', '09:45']);

    trip.sendFixes({ ...fix, at: parseTuesdayTime('09:48') });
    expect(trip.listDepartures()).toEqual(['09:18', '10:25']);
    expect(trip.listEffects('replanned')).toEqual([{ type: 'replanned', rideIndex: 1 }]);
  });

  test('is planned again while a stall makes it impossible', () => {
    const trip = startTrip(TRANSFER, '09:17');
    trip.sendFixes(TRANSFER.createFix('09:18', 'mondubim'));
    trip.sendFixes(
      ...repeatFix(TRANSFER.createFix('09:19', 'mondubim', { offsetMeters: 600 }), '09:46'),
    );
    expect(trip.listDepartures()).toEqual(['09:18', '10:25']);
  });

  test('moves to an earlier connection when the rider boards an earlier train', () => {
    const trip = startTrip(TRANSFER, '08:30');
    trip.sendFixes(
      TRANSFER.createFix('08:34', 'mondubim'),
      TRANSFER.createFix('08:34:40', 'mondubim', { offsetMeters: 500 }),
    );
    expect(trip.listDepartures()).toEqual(['08:34', '09:05']);
  });

  test('to the missed last train is announced once and schedules no alert', () => {
    const lastTrip = planTestTrip('maracanau', 'papicu', '22:10');
    const trip = startTrip(lastTrip, '22:10');
    trip.tapStop('22:11', 0, 1);
    trip.sendFixes(
      ...repeatFix(lastTrip.createFix('22:41', 'parangaba', { rideIndex: 1 }), '23:05'),
    );
    expect(trip.effects).toEqual([{ type: 'last_train_missed' }]);
    expect(trip.getAlertAt(1)).toBeUndefined();
  });
});

test('a trip with three transfers is planned again after a missed train', () => {
  const airportTrip = planTestTrip('caucaia', 'aeroporto', '07:00');
  const trip = startTrip(airportTrip, '06:55');
  trip.sendFixes(...repeatFix(airportTrip.createFix('06:55', 'caucaia'), '07:10'));
  expect(trip.effects).toEqual([{ type: 'replanned', rideIndex: 0 }]);
  expect(trip.listDepartures()[0]).toBe('07:45');
});

describe('the last connection of the day', () => {
  /** Leaves at 18:47; Linha Sul leaves Parangaba at 19:22. */
  const lastTrip = planTestTrip('papicu', 'caucaia', '18:40');

  function boardLaterTrain(testTrip = lastTrip, time = '19:27') {
    const trip = startTrip(testTrip, '18:40');
    trip.sendFixes(
      ...repeatFix(testTrip.createFix('18:40', 'papicu'), time),
      testTrip.createFix(`${time}:40`, 'papicu', { offsetMeters: 500 }),
    );
    return trip;
  }

  function stallTrain() {
    const trip = boardLaterTrain(lastTrip, '18:47');
    trip.sendFixes(
      ...repeatFix(lastTrip.createFix('18:48', 'papicu', { offsetMeters: 600 }), '19:00'),
    );
    return trip;
  }

  test.each([
    ['caucaia', '18:40', '19:27', '19:55'],
    ['maracanau', '22:20', '23:02', '23:30'],
  ])('to %s is not named in the alert of a later train', (toId, planTime, boardTime, tickTime) => {
    const trip = boardLaterTrain(planTestTrip('papicu', toId, planTime), boardTime);
    trip.sendTick(tickTime);
    expect(trip.listEffects('alert').map(({ alert }) => alert.connection)).toEqual([
      { status: 'no_alternative', finalStationId: toId },
    ]);
  });

  test('has no alert scheduled once it is unreachable', () => {
    const trip = boardLaterTrain();
    expect([trip.getAlertAt(1), trip.getAlertAt(2)]).toEqual([undefined, undefined]);
  });

  test('leaves the rider at the transfer station with no train', () => {
    const trip = boardLaterTrain();
    trip.sendTick('20:05');
    expect(trip.session).toMatchObject({ rideIndex: 1, phase: { missedTrain: 'no_alternative' } });
  });

  test('does not expire the session during a ride that ends after the planned arrival', () => {
    const trip = boardLaterTrain(lastTrip, '20:47');
    trip.sendTick('21:15');
    expect(trip.effects.map(({ type }) => type)).toEqual([
      'last_train_missed',
      'last_connection_missed',
      'alert',
    ]);
  });

  test('is announced once when a stall makes it unreachable', () => {
    expect(stallTrain().effects).toEqual([{ type: 'last_connection_missed' }]);
  });

  test('is restored when a correction puts the train on time', () => {
    const trip = stallTrain();
    trip.tapStop('19:01', 4);
    expect(trip.listEffects('connection_restored')).toHaveLength(1);
    expect(trip.getAlertAt(1)).toBeDefined();
  });
});

describe('a rider last seen before boarding, too late for the connection,', () => {
  function loseSignal() {
    const trip = startTrip(TRANSFER, '09:10');
    const fix = TRANSFER.createFix('09:10', 'mondubim');
    trip.sendFixes(...repeatFix({ ...fix, lon: fix.lon + 0.01 }, '09:45'));
    return trip;
  }

  test('gets an alert that names no train', () => {
    const trip = loseSignal();
    trip.sendTick('09:49');
    expect(trip.listEffects('alert')).toMatchObject([
      { alert: { connection: { status: 'missed' } } },
    ]);
  });

  test('gets a later connection at the estimated end of the ride', () => {
    const trip = loseSignal();
    trip.sendTick('09:52');
    expect(trip.listDepartures()).toEqual(['09:18', '10:25']);
  });
});
