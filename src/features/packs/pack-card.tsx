import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { STYLES } from '@/lib/band/styles';
import { billing } from '@/lib/device/billing';
import type { PackOffer } from '@/lib/device/billing';

import { PurchaseSheet } from './purchase-sheet';

function priceText({ priceMinor, currency }: PackOffer): string {
  const format = new Intl.NumberFormat(undefined, { style: 'currency', currency });
  return format.format(priceMinor / 10 ** (format.resolvedOptions().maximumFractionDigits ?? 2));
}

/** A locked pack, with its price and the way to buy it. */
export function PackCard({ pack }: { pack: { id: string; name: string } }): ReactElement {
  const colors = useColors();
  const [offer, setOffer] = useState<PackOffer>();
  const [isOpen, setIsOpen] = useState(false);
  const styles = STYLES.filter((style) => style.packId === pack.id);
  const price = offer ? priceText(offer) : '';

  useEffect(() => {
    // Without an offer the card shows no price; Buy then names the cause.
    billing.getPacks().then((offers) => setOffer(offers.find(({ id }) => id === pack.id)), () => undefined);
  }, [pack.id]);

  return (
    <Card backgroundColor={colors.goldWash} borderColor={colors.gold}>
      <XStack alignItems="center" gap={SPACE.md}>
        <Icon name="lock-closed" tone="gold" />
        <YStack flex={1}>
          <Text variant="button">{[pack.name, price].filter(Boolean).join(' · ')}</Text>
          <Text variant="detail" tone="muted">{styles.map(({ name }) => name).join(', ')}</Text>
        </YStack>
        <Button label={`Buy ${pack.name}`} text="Buy" look="primary" onPress={() => setIsOpen(true)} />
      </XStack>
      {isOpen && <PurchaseSheet pack={pack} styles={styles} price={price} onClose={() => setIsOpen(false)} />}
    </Card>
  );
}
