/** Things handed over to the phone's own apps and sheets. */
export type SystemService = {
	shareText(text: string): Promise<void>;
	copyText(text: string): Promise<void>;
	openSettings(): Promise<void>;
	/** Opens the dialler. Rejects on a device that cannot call. */
	dial(number: string): Promise<void>;
};
