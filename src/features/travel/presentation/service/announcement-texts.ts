import { getItem } from '@/core/collections';
import { formatList } from '@/core/i18n/format';
import type { Language } from '@/core/i18n/messages';
import { formatInstantTime } from '@/core/time/time';
import { getLine, getStation, type TransitData } from '@/features/transit-data/domain/transit-data';

import type { Connection, GetOffAlert } from '../../domain/get-off-alert';
import type { PlanChange } from '../../domain/transition';
import {
  getBoardingStationId,
  getCurrentRide,
  getExitInstant,
  getExitStationId,
  getLastRide,
  getStopInstant,
  type SessionRide,
  type TravelSession,
} from '../../domain/travel-session';
import { announcementMessages } from './announcement-messages';

export interface AnnouncementText {
  readonly title: string;
  readonly body: string;
}

function formatTrain(data: TransitData, ride: SessionRide, language: Language): string {
  return announcementMessages[language].train(
    getLine(data, ride.lineId).name,
    getStation(data, ride.terminusId).name,
    getStation(data, getBoardingStationId(ride)).name,
    formatInstantTime(getStopInstant(ride, 0)),
  );
}

function formatConnection(data: TransitData, connection: Connection, language: Language): string {
  const messages = announcementMessages[language];
  switch (connection.status) {
    case 'reachable':
      return messages.connection(formatTrain(data, connection.ride, language));
    case 'missed':
      return messages.missedConnection;
    case 'no_alternative':
      return messages.noConnection(getStation(data, connection.finalStationId).name);
  }
}

/** Names the stations before the exit, since a rider who has just woken up cannot count them. */
export function formatAlert(
  data: TransitData,
  alert: GetOffAlert,
  language: Language,
): AnnouncementText {
  const messages = announcementMessages[language];
  const priorNames = alert.priorStationIds.map((stationId) => getStation(data, stationId).name);
  const sentences = [
    priorNames.length === 0
      ? messages.getReady
      : messages.getOffAfter(formatList(priorNames, language)),
    alert.connection && formatConnection(data, alert.connection, language),
    alert.isEstimate ? messages.checkStationName : undefined,
  ];
  return {
    title: messages.alertTitle(getStation(data, alert.exitStationId).name, alert.remainingCount),
    body: sentences.filter((sentence) => sentence !== undefined).join(' '),
  };
}

export function formatPlanChange(
  data: TransitData,
  session: TravelSession,
  change: PlanChange,
  language: Language,
): AnnouncementText {
  const messages = announcementMessages[language];
  const lastRide = getLastRide(session);
  const exitName = getStation(data, getExitStationId(lastRide)).name;
  const formatNewTimes = (rideIndex: number): string =>
    messages.replannedBody(
      formatTrain(data, getItem(session.rides, rideIndex), language),
      exitName,
      formatInstantTime(getExitInstant(lastRide)),
    );
  switch (change.type) {
    case 'opposite_direction':
      return {
        title: messages.oppositeTitle,
        body: messages.oppositeBody(getStation(data, getCurrentRide(session).terminusId).name),
      };
    case 'replanned':
      return {
        title: change.rideIndex === 0 ? messages.missedTrainTitle : messages.missedConnectionTitle,
        body: formatNewTimes(change.rideIndex),
      };
    case 'connection_restored':
      return { title: messages.restoredConnectionTitle, body: formatNewTimes(change.rideIndex) };
    case 'last_connection_missed':
      return { title: messages.lastConnectionTitle, body: messages.noConnection(exitName) };
    case 'alert_expired':
      return { title: messages.expiredTitle, body: messages.expiredBody(exitName) };
    case 'last_train_missed':
      return { title: messages.lastTrainTitle, body: messages.lastTrainBody(exitName) };
  }
}
