export type PurchaseResult = "owned" | "cancelled" | "pending" | "nothing-to-restore" | "error";

export type PurchaseService = {
	buy(): Promise<PurchaseResult>;
	restore(): Promise<PurchaseResult>;
	isOwned(): boolean;
};

/** The cached answer, kept in Settings. `grant` resolves to whether it reached the disk. */
export type PremiumCache = { isOwned(): boolean; grant(): Promise<boolean> };

export type ConnectPurchase = (cache: PremiumCache) => PurchaseService;
