import type { GetOffAlert } from './get-off-alert';
import type { TravelSession } from './travel-session';

export type EndReason = 'arrived' | 'stopped' | 'expired';

export type PlanChange =
  | { readonly type: 'opposite_direction' }
  /** The ride at `rideIndex` now has a later train. */
  | { readonly type: 'replanned'; readonly rideIndex: number }
  | { readonly type: 'last_train_missed' }
  /** The current train is too late for the day's last connection. */
  | { readonly type: 'last_connection_missed' }
  /** After `last_connection_missed`, the ride at `rideIndex` is reachable again. */
  | { readonly type: 'connection_restored'; readonly rideIndex: number }
  /** The session has reached its time limit while the rider still awaits an alert. */
  | { readonly type: 'alert_expired' };

export type TravelEffect =
  /** `wasScheduled`: the time of the fallback notification has passed, so it has probably rung. */
  | { readonly type: 'alert'; readonly alert: GetOffAlert; readonly wasScheduled: boolean }
  | PlanChange
  /** The caller discards the session. */
  | { readonly type: 'end'; readonly reason: EndReason };

export interface Transition {
  readonly session: TravelSession;
  readonly effects: readonly TravelEffect[];
}

export type Step = (session: TravelSession) => Transition;

export function createTransition(
  session: TravelSession,
  ...effects: readonly TravelEffect[]
): Transition {
  return { session, effects };
}

/** Applies `steps` in order and collects their effects. No step runs after the session's end. */
export function runSteps(session: TravelSession, steps: readonly Step[]): Transition {
  return steps.reduce((transition: Transition, step) => {
    if (transition.effects.some(({ type }) => type === 'end')) return transition;
    const next = step(transition.session);
    return createTransition(next.session, ...transition.effects, ...next.effects);
  }, createTransition(session));
}
