import { STYLE_PACKS } from '@/lib/band/styles';

export interface PackOffer {
  id: string;
  priceMinor: number;
  currency: string;
  owned: boolean;
}

/** Only a pack's id is ever sent. `buy` and `restore` reject with an error whose message is `offline` or `cancelled`. */
export interface Billing {
  getPacks: () => Promise<PackOffer[]>;
  /** Resolves with a purchase reference. */
  buy: (packId: string) => Promise<string>;
  /** Resolves with the ids of the packs that are owned. */
  restore: () => Promise<string[]>;
}

interface StandInBilling extends Billing {
  outcome: 'succeed' | 'offline' | 'cancelled';
}

function createStandIn(): StandInBilling {
  const owned = new Set<string>();
  const standIn: StandInBilling = {
    outcome: 'succeed',
    getPacks: async () => STYLE_PACKS.map(({ id }) => ({ id, priceMinor: 299, currency: 'USD', owned: owned.has(id) })),
    async buy(packId) {
      if (standIn.outcome !== 'succeed') throw new Error(standIn.outcome);
      owned.add(packId);
      return `stand-in:${packId}`;
    },
    async restore() {
      if (standIn.outcome === 'offline') throw new Error('offline');
      return [...owned];
    },
  };
  return standIn;
}

/** No store's billing is connected yet: this stand-in charges nothing and keeps its purchases in memory. */
export const billing = createStandIn();
