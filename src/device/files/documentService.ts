import type { DocumentService } from '@adapters/documents';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

const FILE_URL_PATTERN = /^(file|content):/;

export const documentService: DocumentService = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name } : null;
  },

  // Android reports an unknown size as 0.
  getByteCount: async (uri) => new File(uri).size || null,

  readBytes: async (uri) => new File(uri).bytes(),

  subscribeToIncomingDocuments(listener) {
    let isSubscribed = true;
    function handleUrl(url: string | null): void {
      if (isSubscribed && url !== null && FILE_URL_PATTERN.test(url)) {
        listener({ uri: url, name: Paths.basename(url) });
      }
    }
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    void Linking.getInitialURL().then(handleUrl);
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
