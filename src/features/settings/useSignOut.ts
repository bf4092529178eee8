import { describeSignOutRisk } from '@features/alerts/signOutRisk';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useConfirm } from '@ui/useConfirm';

const SAVED_MESSAGE =
  'Your trips are saved to your account and will be here when you sign in again.';
const UNSENT_MESSAGE =
  'Some of what you recorded is only on this phone. It will upload when you sign in here again, but is lost if you remove Daymark first.';

/** Returns a function that asks for confirmation, naming what is at risk, and then signs out. */
export function useSignOut(): () => void {
  const services = useServices();
  const { session, recording } = services;
  const confirm = useConfirm();
  const runAction = useRunAction();

  async function confirmAndSignOut(): Promise<void> {
    const { openDay } = recording.store.getState();
    const hasUnsentItems = session.countUnsentItems() > 0;
    const openDayWarning = openDay ? `This ends day ${openDay.dayNumber}. ` : '';
    const warnings = describeSignOutRisk(services) + openDayWarning;
    const isConfirmed = await confirm({
      title: hasUnsentItems ? 'Not everything has uploaded' : 'Sign out?',
      message: warnings + (hasUnsentItems ? UNSENT_MESSAGE : SAVED_MESSAGE),
      confirmLabel: hasUnsentItems ? 'Sign out anyway' : 'Sign out',
      cancelLabel: 'Stay signed in',
    });
    if (isConfirmed) await session.signOut();
  }

  return () => runAction(confirmAndSignOut);
}
