export interface Product {
	productId: string;
	/** As the store words it, in the buyer's currency. */
	price: string;
}

export interface Purchase {
	productId: string;
	type: "one_time" | "subscription";
	purchaseId: string;
	/** False while payment is pending, after a refund, and once a subscription has ended. */
	active: boolean;
	/** True while payment is awaited. An inactive purchase without it is over. */
	pending?: boolean;
}

export type BillingFailure = "purchase-cancelled" | "purchase-refused" | "store-unavailable";

/** An app store's billing. A call that gets no answer must reject: an empty list takes the plan away. */
export interface BillingService {
	getProducts(): Promise<Product[]>;
	/** Resolves with `pending` set while payment is pending. Rejects with a `Failure<BillingFailure>`. */
	purchase(productId: string): Promise<Purchase>;
	/** All purchases, the pending ones too. Asks the store afresh, which may have the user sign in. */
	restore(): Promise<Purchase[]>;
	/** The same list, without ever prompting. */
	getActiveEntitlements(): Promise<Purchase[]>;
}
