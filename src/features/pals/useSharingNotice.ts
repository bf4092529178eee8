import { useUser } from '@features/shell/useSession';

/** What agreeing to meet reveals. Both travellers read it before anything is shared. */
export function useSharingNotice(): string {
  const position = useUser()?.anonymousDefault ? 'rough position' : 'exact position';
  return `They’ll see your ${position} for 24 hours while you both have a day open, including where you start tomorrow. You can stop at any time.`;
}
