import { View } from 'react-native';
import { Row, Spinner } from '@/components/ui';
import { useDataDownload, useSignOut } from '@/hooks/useAccount';

/** What every account can do, a suspended one too. */
export function AccountActions({ onCloseAccount }: { onCloseAccount: () => void }) {
  const { download, isDownloading } = useDataDownload();
  const signOut = useSignOut();
  return (
    <View>
      <Row
        icon="download-outline"
        label="Download my data"
        trailing={isDownloading ? <Spinner /> : null}
        disabled={isDownloading}
        onPress={download}
      />
      <Row icon="log-out-outline" label="Sign out" trailing={null} onPress={signOut} />
      <Row icon="trash-outline" label="Close account" danger onPress={onCloseAccount} />
    </View>
  );
}
