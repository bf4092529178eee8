import { useAdapters } from '@adapters/AdaptersContext';
import { useSnackbar } from '@ui/useSnackbar';

export type ServerPagePath = '/privacy' | '/terms' | '/contact' | '/credits';

/** Returns a function that opens one of the server's pages in the browser. */
export function useOpenServerPage(): (path: ServerPagePath) => void {
  const { configuration, system } = useAdapters();
  const showSnackbar = useSnackbar();
  return (path) => {
    system
      .openUrl(configuration.apiUrl + path)
      .catch(() => showSnackbar('That page could not be opened.'));
  };
}
