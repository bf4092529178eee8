export interface Offering {
  id: string;
  period: 'month' | 'year';
  /** In the store's currency, for comparing plans. */
  price: number;
  /** The price as the store formats it, such as `£3.99`. */
  priceText: string;
}

/** Proof of a purchase. Only the server's verification of it grants Pro. */
export interface Receipt {
  store: 'appStore' | 'playStore';
  /** An App Store signed transaction or a Play purchase token. */
  token: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'cancelled' } | { status: 'unavailable' };

export type RestoreResult =
  { status: 'restored'; receipt: Receipt } | { status: 'notFound' } | { status: 'unavailable' };

/** The app store's billing. Each method rejects when the store fails or cannot be reached. */
export interface Billing {
  /** Empty when purchases are unavailable. */
  offerings(): Promise<Offering[]>;
  purchase(id: string): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
}
