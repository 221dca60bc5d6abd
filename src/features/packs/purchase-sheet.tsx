import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { SettingsCard } from '@/components/ui/card';
import { Banner } from '@/components/ui/notices';
import { SettingRow } from '@/components/ui/setting-row';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import type { Style } from '@/lib/band/styles';
import { messageOf } from '@/lib/state/errors';

import { buyPack, checkOnline, restorePurchases } from './store';

interface PurchaseSheetProps {
  pack: { id: string; name: string };
  styles: Style[];
  price: string;
  onClose: () => void;
}

type Request = () => Promise<void>;

export function PurchaseSheet({ pack, styles, price, onClose }: PurchaseSheetProps): ReactElement {
  const [failure, setFailure] = useState<{ message: string; request: Request } | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  useEffect(() => {
    checkOnline().catch((error: unknown) => setFailure({ message: messageOf(error), request: checkOnline }));
  }, []);

  function send(request: Request): void {
    setFailure(null);
    setIsBusy(true);
    request()
      .catch((error: unknown) => setFailure({ message: messageOf(error), request }))
      .finally(() => setIsBusy(false));
  }

  const pay: Request = async () =>
    showToast((await buyPack(pack.id)) === 'bought' ? `${pack.name} is unlocked` : 'Purchase cancelled');
  const restore: Request = async () => showToast(await restorePurchases());

  return (
    <Sheet isOpen title={pack.name} subtitle={`${styles.length} more styles for the band`} onClose={onClose}>
      {failure && (
        <Banner title={failure.message}>
          <Button label="Retry" look="quiet" onPress={() => send(failure.request)} />
        </Banner>
      )}
      <SettingsCard note="This release is not connected to a store, so nothing is charged.">
        {styles.map((style) => <SettingRow key={style.id} icon="musical-notes" label={style.name} detail={style.description} />)}
      </SettingsCard>
      <Button label={`Pay ${price}`.trim()} look="primary" isBusy={isBusy} onPress={() => send(pay)} />
      <Button label="Restore purchases" look="quiet" isDisabled={isBusy} onPress={() => send(restore)} />
    </Sheet>
  );
}
