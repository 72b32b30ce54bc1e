import type {NotificationPayload, Notifier} from '../../services/notifier';

export interface PlannedNotification {
  at: number;
  payload: NotificationPayload;
  /** Delivers the notification at once if `at` has passed. */
  isSentWhenLate?: boolean;
}

/**
 * Makes the OS's notifications for which `ownsId` is true equal `plan`.
 * A planned notification whose time has passed is left as it is: pending,
 * delivered or dismissed. Future ones are always scheduled again, because
 * Android drops them after a force stop and fixes their exactness when scheduled.
 */
export async function reconcileNotifications(
  notifier: Notifier,
  ownsId: (id: string) => boolean,
  plan: PlannedNotification[],
): Promise<void> {
  const plannedIds = new Set(plan.map(({payload}) => payload.id));
  const existingIds = await notifier.listNotificationIds();
  const staleIds = existingIds.filter(id => ownsId(id) && !plannedIds.has(id));

  // Cancelling first keeps the total within the iOS limit.
  await Promise.all(staleIds.map(id => notifier.cancelNotification(id)));
  await Promise.all(
    plan
      .filter(({at, isSentWhenLate}) => isSentWhenLate || at > Date.now())
      .map(({at, payload}) => notifier.scheduleNotification(at, payload)),
  );
}
