import type { ServiceContext } from '../context';
import { createAlertService } from './alertService';
import { createGuardianService } from './guardianService';
import { createNearbyAlertService } from './nearbyAlertService';
import { createReminderScheduler } from './reminderScheduler';
import type { SafetyDependencies, SafetyServices } from './types';

export function createSafetyServices(
  context: ServiceContext,
  dependencies: SafetyDependencies,
): SafetyServices {
  const guardians = createGuardianService(context, dependencies);
  const alerts = createAlertService(context, dependencies, guardians);
  const reminders = createReminderScheduler(context, dependencies.trips, guardians);

  // In this order: without its Guardian, a restored day's prompt would count as answered.
  context.events.accountChanged.subscribe(async (account) => {
    alerts.unloadAccount();
    try {
      await guardians.loadAccount(account);
    } finally {
      await alerts.loadAccount(account);
    }
    reminders.start();
  });

  return { alerts, guardians, nearbyAlerts: createNearbyAlertService(context, dependencies.inbox) };
}
