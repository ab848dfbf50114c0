import * as Linking from 'expo-linking';

/** A device condition that the stand-ins simulate. */
export type Scenario =
  | 'tilesFailed'
  | 'locationGranted'
  | 'locationDenied'
  | 'locationUnavailable'
  | 'locationFar'
  | 'notificationsDenied'
  | 'exactAlarmsDenied'
  | 'calendarDenied'
  | 'calendarBlocked'
  | 'calendarReadOnly';

const launchUrl = Linking.getLinkingURL();
const activeScenarios = launchUrl ? new URL(launchUrl).searchParams.getAll('scenario') : [];

/** Whether the launch URL names the scenario, as in `/map?scenario=tilesFailed`. */
export function hasScenario(scenario: Scenario): boolean {
  return activeScenarios.includes(scenario);
}
